import fc from 'fast-check';
import { isConsistentWith, mergePage, applyReadMark, unreadIn } from './history';

const message = seq => ({ id: `m${seq}`, seq, fromFamily: seq % 2 === 0, readAt: null });
const page = (newest, size) => ({
  items: Array.from({ length: Math.min(size, newest) }, (_, index) => message(newest - index)),
});

test('whatever pages come in whatever order, the newest message is held and none is skipped', () => {
  const pages = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 8 })),
    {
      minLength: 1,
    },
  );
  fc.assert(
    fc.property(pages, ranges => {
      const { newestFirst } = ranges.map(range => page(...range)).reduce(mergePage, undefined);
      const newest = Math.max(...ranges.map(([seq]) => seq));
      expect(newestFirst).toEqual(page(newest, newestFirst.length).items);
      expect(newestFirst.length).toBeGreaterThan(0);
    }),
    { seed: 7 },
  );
});

const pat = { id: 'pat', role: 'guardian' };
const unreadSeqs = history => unreadIn(history, pat).map(({ seq }) => seq);

test('a page that was under way does not take back a read mark', () => {
  const marked = [
    { byFamily: false, upToSeq: 4 },
    { byFamily: true, readerId: 'pat', upToSeq: 3 },
  ].reduce((history, mark) => applyReadMark(history, mark, pat), mergePage(undefined, page(5, 5)));
  const merged = mergePage(marked, { ...page(5, 5), theyReadUpTo: 1, readUpTo: 0 });
  expect([merged.theyReadUpTo, merged.readUpTo]).toEqual([4, 3]);
});

test("another guardian's reading leaves a message unread", () => {
  const history = mergePage(undefined, { ...page(3, 3), readUpTo: 1 });
  const mark = { byFamily: true, readerId: 'robin', upToSeq: 3 };
  expect(unreadSeqs(applyReadMark(history, mark, pat))).toEqual([2, 3]);
});

test('what is held is given up when the server has gone back to a backup', () => {
  const held = mergePage(undefined, page(5, 5));
  expect(isConsistentWith(held, page(7, 5))).toBe(true);
  expect(isConsistentWith(held, page(3, 5))).toBe(false);
  expect(isConsistentWith(held, { items: [{ ...message(5), id: 'another' }] })).toBe(false);
});
