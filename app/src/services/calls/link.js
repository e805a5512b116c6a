import { qualityBetween, sampleOf } from './quality';
import { createConnection, streamOf } from './webRtc';

const CONNECT_TIMEOUT_MS = 15_000;
const RECOVER_TIMEOUT_MS = 4000;

// A link is one RTCPeerConnection. It is negotiated once, with audio and video transceivers in both
// directions, and later track changes use replaceTrack. A broken link is replaced, never
// renegotiated.
export function openLink({ linkId, iceServers, send, tracks, onStream, onChange }) {
  const connection = createConnection({ iceServers, bundlePolicy: 'max-bundle' });
  let deadline = Date.now() + CONNECT_TIMEOUT_MS;
  let pending = Promise.resolve();
  let closed = false;
  let lastSample = { received: 0, lost: 0 };

  // Runs negotiation tasks one at a time. If one fails, the link never connects and is replaced at
  // its deadline.
  function enqueue(task) {
    pending = pending.then(() => closed || task()).catch(() => {});
  }

  const on = (type, listener) =>
    connection.addEventListener(type, event => closed || listener(event));
  on('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) send({ kind: 'candidate', linkId, candidate: candidate.toJSON() });
  });
  on('track', ({ track }) => onStream(track.kind, streamOf(track)));
  on('connectionstatechange', () => {
    if (connection.connectionState === 'disconnected') deadline = Date.now() + RECOVER_TIMEOUT_MS;
    onChange();
  });

  async function attachTracks() {
    for (const { sender, receiver } of connection.getTransceivers()) {
      const track = tracks()[receiver.track.kind] ?? null;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  // Sent before setLocalDescription, so that it reaches the peer before its ICE candidates.
  async function describe(description, signal) {
    if (closed) return;
    send({ ...signal, kind: description.type, linkId, sdp: description.sdp });
    await connection.setLocalDescription(description);
  }

  const handlers = {
    async offer({ sdp }) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
      await attachTracks();
      await describe(await connection.createAnswer());
    },
    answer: ({ sdp }) => connection.setRemoteDescription({ type: 'answer', sdp }),
    candidate: ({ candidate }) => connection.addIceCandidate(candidate),
  };

  const isConnected = () => connection.connectionState === 'connected';

  return {
    linkId,
    isConnected,
    isBroken: () =>
      !isConnected() && (connection.connectionState === 'failed' || Date.now() > deadline),
    offer: to =>
      enqueue(async () => {
        for (const kind of ['audio', 'video']) {
          connection.addTransceiver(kind, { direction: 'sendrecv' });
        }
        await attachTracks();
        await describe(await connection.createOffer(), { to });
      }),
    receive: signal => enqueue(() => handlers[signal.kind](signal)),
    updateTracks: () => enqueue(attachTracks),
    // The quality since the last call, or null before anything has arrived.
    async measure() {
      const before = lastSample;
      lastSample = sampleOf(await connection.getStats());
      return lastSample.received > 0 ? qualityBetween(before, lastSample) : null;
    },
    close() {
      closed = true;
      connection.close();
    },
  };
}
