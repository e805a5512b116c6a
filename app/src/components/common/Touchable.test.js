import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

test('on a phone, only a tap that comes soon and in the same place is dropped', () => {
  const pressed = [];
  const control = (name, props) => (
    <Touchable aria-label={name} onPress={() => pressed.push(name)} {...props} />
  );
  render(
    <>
      {control('Call in')}
      {control('Complete')}
      {control('Chart')}
      {control('Next day', { repeatable: true })}
    </>,
  );
  const tap = (name, timestamp, pageY) =>
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { timestamp, pageX: 90, pageY } });

  tap('Call in', 0, 400);
  tap('Complete', 120, 405);
  tap('Complete', 300, 390);
  expect(pressed).toEqual(['Call in']);
  tap('Chart', 350, 444);
  tap('Complete', 900, 444);
  tap('Next day', 1000, 100);
  tap('Next day', 1120, 100);
  expect(pressed).toEqual(['Call in', 'Chart', 'Complete', 'Next day', 'Next day']);
});
