import { Directory, File, Paths } from 'expo-file-system';

import { PNG_DATA_URI } from '@/test/createMemoryFileStores';

import { openNativeFileStore } from './openNativeFileStore';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const request = { url: 'https://api.example.com/photos/a', accessToken: 'token' };
const directory = new Directory(Paths.document, 'media', 'user');
const store = openNativeFileStore('user');

function createTemporaryPhoto() {
  const file = new File(Paths.cache, 'resized.jpg');
  file.write(JPEG_BYTES);
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await store.eraseAll();
});

test('storeFile moves a temporary file from the cache to the document directory', async () => {
  const temporaryUri = createTemporaryPhoto();
  await store.storeFile('a', temporaryUri);
  expect(await store.getDisplayUri('a')).toBe(`${Paths.document.uri}media/user/a.jpg`);
  expect(new File(temporaryUri).exists).toBe(false);
});

test('a stored data URI reads back unchanged', async () => {
  await store.storeFile('a', PNG_DATA_URI);
  expect(await store.readDataUri('a')).toBe(PNG_DATA_URI);
});

test('getUploadPart includes the type that Android requires', async () => {
  await store.storeFile('a', createTemporaryPhoto());
  const uri = await store.getDisplayUri('a');
  expect(await store.getUploadPart('a')).toEqual({ uri, name: 'a.jpg', type: 'image/jpeg' });
});

test('an absent file reads as null', async () => {
  const reads = [store.getDisplayUri('a'), store.readDataUri('a'), store.getUploadPart('a')];
  expect(await Promise.all(reads)).toEqual([null, null, null]);
});

test('downloadFile sends the bearer token and stores the body', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  await store.downloadFile('a', request);
  const headers = { Authorization: 'Bearer token' };
  expect(download).toHaveBeenCalledWith(request.url, expect.any(File), { headers });
  expect(await store.hasFile('a')).toBe(true);
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write(JPEG_BYTES);
    throw new Error('connection reset');
  });
  await expect(store.downloadFile('a', request)).rejects.toThrow('connection reset');
  expect(directory.list()).toEqual([]);
});

test('deleteFile removes the file and can be repeated', async () => {
  await store.storeFile('a', PNG_DATA_URI);
  await store.deleteFile('a');
  await store.deleteFile('a');
  expect(await store.hasFile('a')).toBe(false);
});

test('eraseAll keeps the files of another scope', async () => {
  const otherStore = openNativeFileStore('otherUser');
  await store.storeFile('a', PNG_DATA_URI);
  await otherStore.storeFile('a', PNG_DATA_URI);
  await store.eraseAll();
  expect([await store.hasFile('a'), await otherStore.hasFile('a')]).toEqual([false, true]);
});
