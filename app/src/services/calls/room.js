import { newId } from '../../utils/newId';
import { socket } from '../socket';
import { NO_LINK } from './callState';
import { openLink } from './link';
import { winsSeat } from './seat';
import { openSignaling } from './signaling';

const TICK_MS = 3000;
const GONE_AFTER_MS = 4 * TICK_MS;
const STALLED_AFTER_MS = 20_000;

// Keeps a peer connection to the other participant while both are in the room. Each side repeats a
// "here" heartbeat, which makes up for a lost signal. Only the doctor sends offers, so offers never
// collide.
export function enterRoom({ state, ...seat }) {
  const { room, user } = seat;
  const signaling = openSignaling({ ...seat, onSignal, onRival: announce });
  let peer = null;
  let link = null;
  let lastSignalAt = 0;
  let tryingSince = null;
  let wasLive = false;

  function announce() {
    const { muted, cameraOn, audioOnly } = state.getState();
    signaling.sendHere({ muted, cameraOn, audioOnly });
  }

  function tracks() {
    const { microphone, camera, other } = state.getState();
    const video = other?.audioOnly ? null : camera?.getTracks()[0];
    return { audio: microphone?.getTracks()[0], video };
  }

  function phaseNow() {
    if (link?.isConnected()) return 'live';
    if (!peer && socket.status() === 'ready') return 'waiting';
    return wasLive ? 'reconnecting' : 'connecting';
  }

  function showPhase() {
    const phase = phaseNow();
    if (phase === 'live') signaling.holdSeat();
    wasLive = phase === 'live' || phase === 'reconnecting';
    tryingSince = phase === 'live' || phase === 'waiting' ? null : (tryingSince ?? Date.now());
    const stalled = tryingSince !== null && Date.now() - tryingSince > STALLED_AFTER_MS;
    state.setState({ phase, stalled });
  }

  function replaceLink(linkId) {
    link?.close();
    state.setState(NO_LINK);
    const onStream = (kind, stream) =>
      state.setState({ [kind === 'audio' ? 'remoteAudio' : 'remoteVideo']: stream });
    const { iceServers } = room;
    link =
      linkId &&
      openLink({ linkId, iceServers, send: signaling.send, tracks, onStream, onChange: showPhase });
  }

  function setPeer(from, leftBy = null) {
    peer = from;
    replaceLink(null);
    state.setState({ other: null, leftBy });
    if (peer) announce();
  }

  function onHere({ muted, cameraOn, audioOnly }, from) {
    peer = from;
    const { userId, fullName } = from;
    state.setState({ other: { userId, fullName, muted, cameraOn, audioOnly } });
    if (user.role !== 'doctor' || (link && !link.isBroken())) return link?.updateTracks();
    replaceLink(newId());
    link.offer(peer.clientId);
  }

  function onSignal(signal, from) {
    if (from.clientId !== peer?.clientId) {
      if (signal.kind !== 'here' || (peer && !winsSeat(from, peer))) return;
      setPeer(from);
    }
    lastSignalAt = Date.now();
    if (signal.kind === 'bye') setPeer(null, from.fullName);
    if (signal.kind === 'here') onHere(signal, from);
    if (signal.kind === 'offer') replaceLink(signal.linkId);
    if (link && signal.linkId === link.linkId) link.receive(signal);
    showPhase();
  }

  async function measure(measured) {
    const quality = await measured.measure().catch(() => null);
    if (measured !== link) return;
    state.setState(before => ({ quality, slow: quality === 'poor' && before.quality === 'poor' }));
  }

  function tick() {
    // While our own socket is down no heartbeat can arrive, so the peer is not timed out.
    if (socket.status() !== 'ready') lastSignalAt = Date.now();
    if (link?.isConnected()) measure(link);
    else if (peer && Date.now() - lastSignalAt > GONE_AFTER_MS) setPeer(null);
    announce();
    showPhase();
  }

  const timer = setInterval(tick, TICK_MS);
  const stopWatching = socket.on('status', tick);
  tick();

  return {
    // After a change of this side's microphone or camera.
    update() {
      announce();
      link?.updateTracks();
    },
    dropOther() {
      setPeer(null, peer?.fullName);
      showPhase();
    },
    leave() {
      clearInterval(timer);
      stopWatching();
      signaling.leave();
      replaceLink(null);
    },
  };
}
