import { linkingFor } from './linking';

test('an address carries ids, and never a name or a search', () => {
  const { config, getPathFromState } = linkingFor({
    tabs: [],
    stack: [{ name: 'Book', path: 'book' }],
  });
  const params = { childId: 'a-1', doctorId: undefined, name: 'Mia', search: 'x&leakId=1' };
  expect(getPathFromState({ routes: [{ name: 'Book', params }] }, config)).toBe(
    '/app/book?childId=a-1',
  );
});
