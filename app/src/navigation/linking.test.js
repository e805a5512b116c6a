import { getStateFromPath } from '@react-navigation/native';
import { links } from '../../../rules/links.js';
import { linkingFor } from './linking';
import { routesFor } from './routes';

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

test.each(['home', 'access', 'appointment', 'conversation', 'record'])(
  "a notice's link to %s has its screen",
  name => {
    const { config } = linkingFor(routesFor('guardian'));
    expect(getStateFromPath(links[name]('an-id'), config)).toBeDefined();
  },
);
