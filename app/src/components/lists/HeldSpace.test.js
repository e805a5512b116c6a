import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createHold, PAUSE_MS } from '../../hooks/lists/hold';
import { HeldSpace } from './HeldSpace';

test('a notice takes no more room until the person in the list below pauses', () => {
  jest.useFakeTimers();
  const hold = createHold();
  render(
    <HeldSpace hold={hold}>
      <Text>Notice</Text>
    </HeldSpace>,
  );
  const growTo = height =>
    fireEvent(screen.getByText('Notice'), 'layout', { nativeEvent: { layout: { height } } });
  growTo(40);
  act(() => hold.props.onTouchStart());
  growTo(120);
  act(() => hold.props.onTouchMove());
  expect(screen.getByTestId('held-space')).toHaveStyle({ height: 40 });
  act(() => jest.advanceTimersByTime(PAUSE_MS));
  expect(screen.getByTestId('held-space')).not.toHaveStyle({ overflow: 'hidden' });
});
