import { newId } from '../../utils/newId';
import { socket } from '../socket';
import { winsSeat } from './seat';

const FINAL_REFUSALS = ['forbidden', 'not_found', 'room_closed'];

// This device's signaling channel for a call room. `onSignal(signal, from)` receives only the other
// side's signals. If another device gets this side's seat, this one gets `onLost`. If one tries and
// fails, `onRival` is called, so that it can be told at once.
export function openSignaling({ token, room, user, takesOver, onSignal, onRival, onLost }) {
  const clientId = newId();
  const claim = { clientId, userId: user.id, issuedAt: room.issuedAt, takesOver };
  const send = signal => socket.send({ type: 'call.signal', clientId, token, signal });

  function onOwnSide(rival) {
    if (!winsSeat(rival, claim)) onRival();
    else if (rival.userId === user.id) onLost({ cause: 'elsewhere' });
    else onLost({ cause: 'occupied', detail: rival.fullName });
  }

  const subscriptions = [
    socket.on('call.signal', ({ roomName, from, signal }) => {
      const isForAnother = roomName !== room.roomName || (signal.to && signal.to !== clientId);
      if (isForAnother || from.clientId === clientId) return;
      const sender = { ...from, takesOver: signal.takesOver };
      if (from.role !== user.role) onSignal(signal, sender);
      else if (signal.kind === 'here') onOwnSide(sender);
    }),
    socket.on('error', error => {
      if (error.clientId !== clientId || !FINAL_REFUSALS.includes(error.code)) return;
      onLost({ cause: 'refused', detail: error.message });
    }),
  ];

  return {
    send,
    sendHere: state => send({ kind: 'here', ...state, takesOver: claim.takesOver }),
    // Once connected, this device keeps its seat from a guardian who had dropped out before it came.
    holdSeat: () => void (claim.takesOver = true),
    leave() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      send({ kind: 'bye' });
    },
  };
}
