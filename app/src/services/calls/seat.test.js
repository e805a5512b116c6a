import { winsSeat } from './seat';

const claim = (userId, second, takesOver) => ({
  clientId: `${userId}${second}`,
  userId,
  issuedAt: `2027-03-01T14:00:0${second}.000Z`,
  takesOver,
});

test.each([
  ["a person's newer device", claim('pat', 2), claim('pat', 1, true)],
  ['the guardian who came first', claim('pat', 1), claim('sam', 2)],
  ['a guardian who takes over', claim('sam', 2, true), claim('pat', 1, true)],
  ['one of two who came in the same instant', claim('pat', 1), claim('sam', 1)],
])('%s has the seat, and both devices agree', (_who, winner, loser) => {
  expect([winsSeat(winner, loser), winsSeat(loser, winner)]).toEqual([true, false]);
});
