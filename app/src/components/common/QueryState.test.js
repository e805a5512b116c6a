import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/render';
import { QueryState } from './QueryState';
import { Text } from './Text';

const show = query =>
  renderScreen(() => (
    <QueryState query={query} empty={<Text>Nobody yet</Text>}>
      {({ items }) => <Text>{items.join()}</Text>}
    </QueryState>
  ));
const failed = (message, status) => ({ isError: true, error: { message, status } });
const data = { items: ['Mia'] };

test.each([
  ['saved data wins over a failed fetch', { data, ...failed("Can't connect") }, 'Mia'],
  ['a refusal wins over saved data', { data, ...failed('Not yours', 403) }, 'Not yours'],
  ['an empty list says so', { data: { items: [] } }, 'Nobody yet'],
  ['offline with nothing saved is no endless spinner', { isPaused: true }, /when you reconnect/],
])('%s', async (_name, query, text) => {
  await show(query);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a failure with nothing saved offers another try', async () => {
  const refetch = jest.fn();
  await show({ ...failed("Can't connect"), refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});
