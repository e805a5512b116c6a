import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import { MEGABYTE } from '../../../../rules/files.js';
import { renderScreen } from '../../../testing/render';
import { FileSources } from './FileSources';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useRef } = require('react');
  const Camera = { requestCameraPermissionsAsync: jest.fn(), takePictureAsync: jest.fn() };
  function CameraView({ ref, onCameraReady }) {
    const ready = useRef(onCameraReady);
    useImperativeHandle(ref, () => Camera);
    useEffect(() => ready.current(), []);
    return null;
  }
  return { Camera, CameraView };
});

const HEADS = {
  jpg: '\xff\xd8\xff\xe0',
  heic: '\0\0\0\x18ftypheic',
  heix: '\0\0\0\x18ftypheix',
  pdf: '\n%PDF-1.4',
};

function fileOf(format, size = 200) {
  const bytes = new Uint8Array(size);
  bytes.set([...HEADS[format]].map(character => character.charCodeAt(0)));
  const file = new File(Paths.cache, `${format}-${size}`);
  file.write(bytes);
  return { uri: file.uri };
}

async function show(props) {
  const onPicked = jest.fn();
  await renderScreen(() => <FileSources onPicked={onPicked} {...props} />);
  return onPicked;
}

async function press(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, give) => give(1600, 1200));
  const bitmap = size => ({
    ...size,
    release() {},
    renderAsync: async () => bitmap(size),
    resize: bitmap,
    saveAsync: async ({ format }) => format === 'jpeg' && { ...fileOf('jpg', 900), ...size },
  });
  ImageManipulator.manipulate = () => bitmap({ width: 8064, height: 6048 });
});

test.each([
  ['a HEIC', () => fileOf('heic')],
  ['a 10-bit HEIF', () => fileOf('heix')],
  ['a JPEG over 10 MB', () => fileOf('jpg', 11 * MEGABYTE)],
])('%s from the gallery becomes a JPEG that fits', async (_name, make) => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [make()] });
  const onPicked = await show();
  await press('Choose from gallery');
  const fitted = { mime: 'image/jpeg', size: 900, width: 3072, height: 2304 };
  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(expect.objectContaining(fitted)));
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe(
    'compatible',
  );
});

test('a PDF with a line feed before its header is taken', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [fileOf('pdf')] });
  const onPicked = await show();
  await press(/^Choose a file/);
  await waitFor(() => expect(onPicked.mock.lastCall[0].mime).toBe('application/pdf'));
});

test("a camera's photo that fits goes as it is", async () => {
  const photo = fileOf('jpg');
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.takePictureAsync.mockResolvedValue(photo);
  const onPicked = await show();
  await press('Take a photo');
  await press('Take photo');
  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(expect.objectContaining(photo)));
});

test.each([
  ['This file is 12 MB. The limit is 10 MB.', {}, 12 * MEGABYTE],
  ['This is not a picture. Choose a JPEG or PNG.', { imagesOnly: true }, 200],
])('a PDF is refused with "%s"', async (message, props, size) => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [fileOf('pdf', size)] });
  const onPicked = await show(props);
  await press(/^Choose a file/);
  await screen.findByText(message);
  expect(onPicked).not.toHaveBeenCalled();
});

test('with photo permission denied, only a file can be picked', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await show();
  await press('Choose from gallery');
  await screen.findByText(/Access to photos is off/);
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: /^Choose a file/ }),
  ]);
});
