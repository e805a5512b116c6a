import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';
import { renderScreen } from '../../../testing/render';
import { FileViewer } from './FileViewer';

jest.mock('react-native-pdf', () => ({
  default: props => require('react').createElement('Pdf', { ...props, testID: 'pdf' }),
}));

const open = mime =>
  renderScreen(() => <FileViewer file={{ fileKey: 'key', mime }} title="Scan" />);

function withNativePdf(isThere) {
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => (name === 'ReactNativeBlobUtil' ? isThere && {} : get(name)));
}

afterEach(() => TurboModuleRegistry.get.mockRestore?.());

test('a build without the PDF module offers another app', async () => {
  withNativePdf(false);
  await open('application/pdf');
  expect(await screen.findByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
});

test('a PDF is shown from the device, and a locked one asks for its password', async () => {
  withNativePdf(true);
  await open('application/pdf');
  const pdf = await screen.findByTestId('pdf');
  expect(pdf.props.source).toEqual({ uri: expect.stringMatching(/^file:/) });
  act(() => pdf.props.onError(new Error('Password required or incorrect password.')));
  fireEvent.changeText(screen.getByLabelText("This PDF's password"), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(screen.getByTestId('pdf').props.password).toBe('secret');
});

test('a photo follows a pinch', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, give) => give(1600, 1200));
  await open('image/jpeg');
  const { props } = await screen.findByRole('img', { name: 'Scan' });
  act(() => props.onLayout({ nativeEvent: { layout: { width: 400, height: 700 } } }));
  const fingers = (...xs) => ({
    nativeEvent: { touches: xs.map(pageX => ({ pageX, pageY: 300 })) },
  });
  const frame = screen.getByRole('img', { name: 'Scan' }).props;
  act(() => {
    frame.onResponderGrant(fingers(150, 250));
    frame.onResponderMove(fingers(75, 325));
  });
  expect(screen.getByText('250%')).toBeOnTheScreen();
});
