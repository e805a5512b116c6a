import { newId } from '../../utils/newId';
import { socket } from '../socket';

const FINAL_REFUSALS = ['forbidden', 'not_found', 'room_closed'];

// This device's signaling channel for a call room. `onSignal(signal, from)` receives only the other
// participant's signals. If the same user joins from another device, this one gets `onLost`.
export function openSignaling({ token, room, role, onSignal, onLost }) {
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
