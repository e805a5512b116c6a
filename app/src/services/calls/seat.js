import { newId } from '../../utils/newId';
import { socket } from '../socket';

const FINAL_REFUSALS = ['forbidden', 'not_found', 'room_closed'];

// One device's seat in a room. `onSignal(signal, from)` hears only the other participant.
// Of one person's devices, the one that joined last keeps the seat.
export function takeSeat({ token, room, role, onSignal, onLost }) {
  const clientId = newId();
  const send = signal => socket.send({ type: 'call.signal', clientId, token, signal });

  const subscriptions = [
    socket.on('call.signal', ({ roomName, from, signal }) => {
      if (roomName !== room.roomName || (signal.to && signal.to !== clientId)) return;
      if (from.role !== role) onSignal(signal, from);
      else if (from.issuedAt > room.issuedAt) onLost({ cause: 'elsewhere' });
    }),
    socket.on('error', error => {
      if (error.clientId !== clientId || !FINAL_REFUSALS.includes(error.code)) return;
      onLost({ cause: 'refused', detail: error.message });
    }),
  ];

  return {
    send,
    leave() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      send({ kind: 'bye' });
    },
  };
}
