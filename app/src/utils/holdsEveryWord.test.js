import { holdsEveryWord } from './holdsEveryWord';

test('a search finds its words in any order, whatever their case, accents or punctuation', () => {
  const names = ['Dr. José O’Brien', null, 'Riverside'];
  expect(holdsEveryWord(names, "river o'brien JOSE")).toBe(true);
  expect(holdsEveryWord(names, '')).toBe(true);
  expect(holdsEveryWord(names, 'jose hillside')).toBe(false);
});
