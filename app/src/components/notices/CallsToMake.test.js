import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../../../../rules/calendar.js';
import { personWithRole, renderScreen } from '../../../testing/render';
import { PAUSE_MS } from '../../hooks/lists/hold';
import { CallsToMake } from './CallsToMake';

const callFor = (fullName, language) => ({
  id: fullName,
  say: 'The visit has moved.',
  translations: [],
  appointment: { child: { fullName }, guardians: [{ id: 'pat', fullName: 'Pat', language }] },
});

test("the calls show each family's language, and hold still under a finger", async () => {
  let items = [callFor('Child A', 'en'), callFor('Child B', 'es')];
  const replies = { 'GET /calls-to-make': () => ({ items }) };
  await renderScreen(CallsToMake, { user: personWithRole('staff'), replies });
  const wait = time => act(() => jest.advanceTimersByTimeAsync(time));
  await wait(100);
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Language: Spanish')).toBeOnTheScreen();

  items = items.slice(1);
  await wait(MINUTE - 1000);
  fireEvent(screen.getByText('Child B'), 'pointerMove', { nativeEvent: { pointerType: 'touch' } });
  await wait(2000);
  expect(screen.getAllByText(/^Child/)).toHaveLength(2);
  await wait(PAUSE_MS);
  expect(screen.getAllByText(/^Child/)).toHaveLength(1);
});
