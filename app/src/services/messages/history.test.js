import fc from 'fast-check';
import { isConsistentWith, mergePage, applyReadMark } from './history';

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

test('a page that was under way does not take back a read mark', () => {
  const mark = { byFamily: false, upToSeq: 4, readAt: 'noon' };
  const marked = applyReadMark(mergePage(undefined, page(5, 5)), mark, true);
  expect(marked.newestFirst.map(({ readAt }) => readAt)).toEqual([
    null,
    'noon',
    null,
    'noon',
    null,
  ]);
  expect(mergePage(marked, { ...page(5, 5), theyReadUpTo: 1 }).theyReadUpTo).toBe(4);
});

test('what is held is given up when the server has gone back to a backup', () => {
  const held = mergePage(undefined, page(5, 5));
  expect(isConsistentWith(held, page(7, 5))).toBe(true);
  expect(isConsistentWith(held, page(3, 5))).toBe(false);
  expect(isConsistentWith(held, { items: [{ ...message(5), id: 'another' }] })).toBe(false);
});
