import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { documentClipFiles as files } from './clipFiles';

const URL = 'https://keva.test/clip.mp4';
const { signal } = new AbortController();

afterEach(async () => {
  for (const path of await files.list()) await files.remove(path);
});

/** Android writes into the file as the bytes come. iOS puts it in place only once it is whole. */
function serve(body, { isCutOff = false, totalBytes = body.length } = {}) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, { onProgress }) => {
    if (Platform.OS === 'android') file.write(body.slice(0, 1));
    onProgress({ bytesWritten: 1, totalBytes });
    if (isCutOff) throw new Error('The connection was lost.');
    file.write(body);
  });
}

it('lists nothing before the first download', async () => {
  expect(await files.list()).toEqual([]);
});

it('keeps a download in Documents, and gives its size', async () => {
  serve('1234');

  const size = await files.download(URL, 'clip.mp4', { signal });

  expect(size).toBe(4);
  expect(new Directory(Paths.document, 'clips').list().map(({ uri }) => uri)).toEqual([
    files.uriOf('clip.mp4'),
  ]);
});

it('leaves no file when a download is cut off', async () => {
  serve('1234', { isCutOff: true });

  await expect(files.download(URL, 'clip.mp4', { signal })).rejects.toThrow('connection was lost');

  expect(await files.list()).toEqual([]);
});

it('replaces a file that is downloaded again', async () => {
  serve('old');
  await files.download(URL, 'clip.mp4', { signal });

  serve('new');
  await files.download(URL, 'clip.mp4', { signal });

  expect(await files.readText('clip.mp4')).toBe('new');
});

it.each([
  [4, [[0.25]]],
  [-1, []],
])('with a total of %i bytes, reports the progress %j', async (totalBytes, reports) => {
  const onProgress = jest.fn();
  serve('1234', { totalBytes });

  await files.download(URL, 'clip.mp4', { signal, onProgress });

  expect(onProgress.mock.calls).toEqual(reports);
});
