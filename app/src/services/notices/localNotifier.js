import { newId } from '../../utils/newId';
import { socket } from '../socket';

const TOKEN_KEY = 'pushToken';

const TEXTS = {
  next: "You're next.",
  ready: 'The doctor is ready.',
  moved: 'The clinic moved your visit.',
  cancelled: 'The clinic cancelled your visit.',
};

function stageOf({ status, position, stranded }) {
  if (status === 'in_consult') return 'ready';
  return position === 1 && !stranded ? 'next' : null;
}

// The Notifier that needs no push service: it makes its notices from the socket's frames. A notice
// is { topic, text } with a conversationId or an appointmentId, and holds nothing clinical. A topic
// is the name of its toggle in Settings.
export function createLocalNotifier({ role, store }) {
  const isFamily = role === 'guardian';

  async function register() {
    const token = (await store.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
    await store.setItem(TOKEN_KEY, token);
    return token;
  }

  function onReceive(handler) {
    const stagesByDoctor = new Map();

    // Queue frames repeat, so only a change of stage makes a notice.
    function onQueue({ doctorId, entries }) {
      const known = stagesByDoctor.get(doctorId);
      const stages = new Map(entries.map(entry => [entry.appointmentId, stageOf(entry)]));
      stagesByDoctor.set(doctorId, stages);
      for (const [appointmentId, stage] of stages) {
        if (!stage || stage === known?.get(appointmentId)) continue;
        handler({ topic: 'queue', text: TEXTS[stage], appointmentId });
      }
    }

    const subscriptions = [
      socket.on('message.new', ({ message: { fromFamily, senderName, conversationId } }) => {
        if (fromFamily === isFamily) return;
        handler({ topic: 'messages', text: `New message from ${senderName}.`, conversationId });
      }),
      socket.on('queue.updated', frame => isFamily && onQueue(frame)),
      socket.on('notice.new', ({ kind, appointmentId }) =>
        handler({ topic: 'visits', text: TEXTS[kind], appointmentId }),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return { register, onReceive };
}
