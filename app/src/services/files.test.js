import axios, { CanceledError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { fetchFile, uploadFile } from './files';
import { deleteAllLocalFiles, deleteLocalFile, persistFile } from './localFiles';
import { endSession, startSession } from './session';

function photoIn(folderName) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, 'photo.jpg');
  file.write('pixels');
  return { uri: file.uri, mime: 'image/jpeg' };
}

// A request that never answers, as on a signal that has gone.
function hangRequests() {
  const requests = [];
  axios.defaults.adapter = config =>
    new Promise((_resolve, reject) => {
      requests.push(config);
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  return requests;
}

beforeEach(() => {
  jest.useFakeTimers();
  return startSession({ token: 'token', user: { id: 'pat', role: 'guardian' } });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await deleteAllLocalFiles();
  await endSession();
});

test("a kept photo is sent as a form's part after the picker's copy has gone", async () => {
  const picked = photoIn('ImagePicker');
  const kept = JSON.parse(JSON.stringify(await persistFile(picked)));
  await deleteLocalFile(picked);
  const append = jest.spyOn(FormData.prototype, 'append');
  axios.defaults.adapter = jest.fn(async () => ({ status: 201, data: { fileKey: 'key' } }));

  expect(await uploadFile(kept)).toEqual({ fileKey: 'key' });
  const [field, part] = append.mock.calls[0];
  expect([field, part.type, await new File(part.uri).text()]).toEqual([
    'file',
    'image/jpeg',
    'pixels',
  ]);
  expect(axios.defaults.adapter.mock.calls[0][0].headers['Content-Type']).toBe(
    'multipart/form-data',
  );

  await deleteLocalFile(kept);
  await expect(uploadFile(kept)).rejects.toMatchObject({ code: 'not_found' });
});

test('an upload is given up only when it stops making progress', async () => {
  const requests = hangRequests();
  const failed = jest.fn();
  uploadFile(photoIn('Camera')).catch(failed);
  for (const progress of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(60_000);
    requests[0].onUploadProgress({ progress });
  }
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(91_000);
  expect(failed.mock.calls[0][0].code).toBe('unreachable');
});

test('a download has the token in a header, and is fetched once', async () => {
  const download = jest.spyOn(File, 'createDownloadTask');
  const uri = await fetchFile('key', { thumb: true });
  expect(await fetchFile('key', { thumb: true })).toBe(uri);
  expect(new File(uri).exists).toBe(true);
  expect(download.mock.calls).toEqual([
    [
      expect.stringMatching(/\/files\/key\?size=thumb$/),
      expect.anything(),
      { headers: { Authorization: 'Bearer token' }, sessionType: 'foreground' },
    ],
  ]);
});

test.each([
  ['timeout', 'unreachable'],
  ['HTTP 404', 'not_found'],
  ['server returned HTTP 403', 'not_found'],
])('a download that fails with "%s" leaves no part to be shown later', async (message, code) => {
  jest.spyOn(File, 'createDownloadTask').mockImplementationOnce((_url, part) => ({
    async downloadAsync() {
      part.write('half');
      throw new Error(message);
    },
    release() {},
  }));
  await expect(fetchFile('key', {})).rejects.toMatchObject({ code });
  expect(await new File(await fetchFile('key', {})).text()).not.toBe('half');
});

test('nothing of a person is left once their files are dropped', async () => {
  await persistFile(photoIn('Camera'));
  ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].forEach(photoIn);
  await fetchFile('key', {});
  await deleteAllLocalFiles();
  expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
});
