import fs from 'node:fs';
import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeExpoFileSystem'));

const PNG_BYTES = fs.readFileSync('assets/favicon.png');
const TILE_URL = 'https://shirube.test/tiles/14/1/2.png';
const TILE_PATH = 'tiles/base/14/1/2';

function respondWith(bytes) {
  File.downloadFileAsync.mockImplementation(async (url, file) => file.write(bytes));
}

it('saves a PNG under new directories and returns its size', async () => {
  respondWith(PNG_BYTES);

  expect(await deviceFiles.downloadPng(TILE_URL, TILE_PATH)).toBe(PNG_BYTES.length);
  expect(fs.readFileSync(await deviceFiles.getUri(TILE_PATH))).toEqual(PNG_BYTES);
});

it('replaces a file that exists', async () => {
  respondWith(PNG_BYTES);
  await deviceFiles.downloadPng(TILE_URL, TILE_PATH);

  await expect(deviceFiles.downloadPng(TILE_URL, TILE_PATH)).resolves.toBe(PNG_BYTES.length);
});

it.each([
  ['a truncated PNG', PNG_BYTES.subarray(0, -1)],
  ["a captive portal's page", '<html>Please sign in to this network</html>'],
  ['an empty body', ''],
])('rejects %s and leaves no file', async (_, body) => {
  respondWith(body);

  await expect(deviceFiles.downloadPng(TILE_URL, TILE_PATH)).rejects.toThrow('complete PNG');

  expect(await deviceFiles.getUri(TILE_PATH)).toBeNull();
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
});

it('aborts a stalled download and deletes its partial file', async () => {
  jest.useFakeTimers();
  File.downloadFileAsync.mockImplementation((url, file, { signal }) => {
    file.write(PNG_BYTES.subarray(0, 20));
    return new Promise((_, reject) => (signal.onabort = () => reject(new Error('Aborted'))));
  });

  const download = deviceFiles.downloadPng(TILE_URL, TILE_PATH);
  jest.runAllTimers();
  jest.useRealTimers();

  await expect(download).rejects.toThrow('Aborted');
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
});

it('sends only the requested bytes of an imported file, and then deletes the chunk', async () => {
  const pickedFile = new File(Paths.cache, 'picked.mp4');
  pickedFile.write('0123456789');
  await deviceFiles.importFile(pickedFile.uri, 'media/video.mp4');
  const form = { append: jest.fn() };

  const releaseChunk = await deviceFiles.appendChunk(form, 'file', {
    path: 'media/video.mp4',
    offsetBytes: 3,
    lengthBytes: 4,
  });

  const [fieldName, { uri }] = form.append.mock.lastCall;
  expect([fieldName, fs.readFileSync(uri, 'utf8')]).toEqual(['file', '3456']);
  releaseChunk();
  expect(fs.existsSync(uri)).toBe(false);
});

it('deletes files and ignores missing ones', async () => {
  respondWith(PNG_BYTES);
  await deviceFiles.downloadPng(TILE_URL, TILE_PATH);

  await deviceFiles.deleteFiles(['missing', TILE_PATH]);

  expect(await deviceFiles.getUri(TILE_PATH)).toBeNull();
});
