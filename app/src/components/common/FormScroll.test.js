import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { FormScroll } from './FormScroll';

test.each([
  ['a field behind the keyboard is scrolled above it', { top: 400, height: 100 }, [[{ y: 232 }]]],
  ['a field taller than the room keeps its top', { top: 400, height: 500 }, [[{ y: 400 }]]],
  ['a field that is in view stays where it is', { top: 200, height: 100 }, []],
])('%s', (_title, { top, height }, scrolls) => {
  const field = { measureLayout: (_content, done) => done(0, top, 300, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const ref = createRef();
  render(<FormScroll ref={ref} testID="form" />);
  ref.current.scrollTo.mockClear();
  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(ref.current.scrollTo.mock.calls).toEqual(scrolls);
});
