import { randomUUID } from 'node:crypto';

// A family, their child's primary doctor, and the thread between them.
export async function addThread(practice, { doctor: given, ...columns } = {}) {
  const doctor = given ?? (await practice.addDoctor());
  const child = { primaryDoctorId: doctor.id, ...columns.child };
  const family = await practice.addFamily({ ...columns, child });
  const pair = { childId: family.child.id, doctorId: doctor.id };
  return { doctor, family, thread: await family.ok.post('/conversations', pair) };
}

export const sendFrame = (thread, body, fields) => ({
  type: 'message.send',
  clientId: randomUUID(),
  conversationId: thread.id,
  body,
  ...fields,
});

// Sends over an open socket and gives the stored message.
export async function deliver(socket, frame) {
  socket.send(frame);
  const isIt = ({ message }) => message.clientId === frame.clientId;
  return (await socket.next('message.new', isIt)).message;
}

// Sends each text in turn, over a socket of its own.
export async function write(person, thread, ...bodies) {
  const socket = await person.connect();
  const messages = [];
  for (const body of bodies) messages.push(await deliver(socket, sendFrame(thread, body)));
  socket.close();
  return messages;
}

// Every message of a thread, oldest first.
export async function wholeThread(person, thread) {
  const messages = [];
  let page = { next: '' };
  while (page.next !== undefined) {
    const cursor = page.next && `&cursor=${page.next}`;
    page = await person.ok.get(`/conversations/${thread.id}/messages?limit=200${cursor}`);
    messages.push(...page.items);
  }
  return messages.reverse();
}
