import { act, fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, renderScreen } from '../../../testing/render';
import { PAUSE_MS } from '../../hooks/lists/hold';
import Duplicates from './Duplicates';

const pairOf = fullName => ({
  children: [1, 2].map(copy => ({
    id: fullName + copy,
    fullName,
    dateOfBirth: '2020-04-05',
    family: { fullName: 'Pat Rivera' },
  })),
  differs: {},
  removed: [],
});

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const namesShown = () => screen.getAllByText(/^(Mia|Leo)$/).map(text => text.props.children);

test('a pair that is found meanwhile waits until the desk pauses', async () => {
  let items = [pairOf('Mia')];
  const { requests } = await renderScreen(Duplicates, {
    user: personWithRole('staff'),
    replies: {
      'GET /duplicates': () => ({ items, families: [], hasMore: false, isComplete: false }),
    },
  });
  await wait(100);

  fireEvent(screen.getAllByText('Mia')[0], 'touchStart');
  items = [pairOf('Leo'), ...items];
  requests.length = 0;
  await wait(PAUSE_MS - 100);
  expect(requests.map(({ route }) => route)).toContain('GET /duplicates');
  expect(namesShown()).toEqual(['Mia', 'Mia']);

  await wait(100);
  expect(namesShown()).toEqual(['Leo', 'Leo', 'Mia', 'Mia']);
});
