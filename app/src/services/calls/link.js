import { qualityBetween, sampleOf } from './quality';
import { createConnection, streamOf } from './webRtc';

const CONNECT_PATIENCE_MS = 15_000;
const RECOVER_PATIENCE_MS = 4000;

// One attempt at a direct connection. It is negotiated once, with room for sound and picture both
// ways, and tracks are swapped into that. A broken link is replaced, never mended.
export function openLink({ linkId, iceServers, send, tracks, onStream, onChange }) {
  const connection = createConnection({ iceServers, bundlePolicy: 'max-bundle' });
  let deadline = Date.now() + CONNECT_PATIENCE_MS;
  let steps = Promise.resolve();
  let closed = false;
  let lastSample = { received: 0, lost: 0 };

  // A step that fails leaves the link unconnected, and so it is replaced at its deadline.
  function inTurn(step) {
    steps = steps.then(() => closed || step()).catch(() => {});
  }

  const on = (type, listener) =>
    connection.addEventListener(type, event => closed || listener(event));
  on('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) send({ kind: 'candidate', linkId, candidate: candidate.toJSON() });
  });
  on('track', ({ track }) => onStream(track.kind, streamOf(track)));
  on('connectionstatechange', () => {
    if (connection.connectionState === 'disconnected') deadline = Date.now() + RECOVER_PATIENCE_MS;
    onChange();
  });

  async function putTracks() {
    for (const { sender, receiver } of connection.getTransceivers()) {
      const track = tracks()[receiver.track.kind] ?? null;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  // Sent before it is applied, so that it travels ahead of its candidates.
  async function describe(description, signal) {
    if (closed) return;
    send({ ...signal, kind: description.type, linkId, sdp: description.sdp });
    await connection.setLocalDescription(description);
  }

  const receivers = {
    async offer({ sdp }) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
      await putTracks();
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
      inTurn(async () => {
        for (const kind of ['audio', 'video']) {
          connection.addTransceiver(kind, { direction: 'sendrecv' });
        }
        await putTracks();
        await describe(await connection.createOffer(), { to });
      }),
    receive: signal => inTurn(() => receivers[signal.kind](signal)),
    updateTracks: () => inTurn(putTracks),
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
