// What open apps are told. All of it waits for the commit.

export const sendFrame = ({ sockets }, trx, audiences, frame) =>
  trx.afterCommit(() => sockets.send(audiences, frame));

// Makes the apps fetch again. Each key is a topic, or a list of a topic and an id within it.
export const markStale = (context, trx, audiences, keys) =>
  sendFrame(context, trx, audiences, { type: 'stale', keys: keys.map(key => [key].flat()) });
