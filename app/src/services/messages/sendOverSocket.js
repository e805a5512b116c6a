const REPLY_MS = 15_000;

// A retry differs from the stored message only when its file was uploaded afresh.
const isStored = ({ code }) => code === 'already_sent';

// Sends one message. Resolves when the server has stored it, and rejects with the server's refusal,
// or with an error that has no code when the outcome is unknown.
export function sendOverSocket(socket, clock, message) {
  return new Promise((resolve, reject) => {
    const finish = (settle, outcome) => {
      clock.clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      settle(outcome);
    };
    const giveUp = () => finish(reject, new Error('No reply came.'));
    const isOurs = ({ clientId }) => clientId === message.clientId;

    const timer = clock.setTimeout(giveUp, REPLY_MS);
    const subscriptions = [
      socket.on('message.new', frame => isOurs(frame.message) && finish(resolve)),
      socket.on(
        'error',
        frame => isOurs(frame) && finish(isStored(frame) ? resolve : reject, frame),
      ),
      socket.on('status', giveUp),
    ];
    if (!socket.send({ type: 'message.send', ...message })) giveUp();
  });
}
