import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeSharing } from './createNativeSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createNativeSharing();
const timesheet = { baseName: 'Timesheet', format: 'csv', content: { text: 'Größe,热水器' } };
const download = { url: 'https://api.example.com/export', accessToken: 'token' };
const archive = { baseName: 'Export', format: 'zip', content: { download } };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

test('shareFile writes text as UTF-8', async () => {
  await sharing.shareFile(timesheet);
  expect(await getSharedFile().text()).toBe('Größe,热水器');
});

test('shareFile gives a temporary file its name and its type on both platforms', async () => {
  const pdfFile = new File(Paths.cache, 'random.pdf');
  pdfFile.write('%PDF');
  await sharing.shareFile({ baseName: 'Job 42', format: 'pdf', content: { uri: pdfFile.uri } });
  expect(getSharedFile().name).toBe('Job 42.pdf');
  expect(shareAsync.mock.lastCall[1]).toEqual({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('shareFile streams a download with the bearer token', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  await sharing.shareFile(archive);
  const headers = { Authorization: 'Bearer token' };
  expect(downloadFile).toHaveBeenCalledWith(download.url, expect.any(File), { headers });
  expect(getSharedFile().exists).toBe(true);
});

test('shareFile shares nothing when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 403'));
  await expect(sharing.shareFile(archive)).rejects.toThrow('403');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shareFile deletes the previous outgoing file', async () => {
  await sharing.shareFile(archive);
  const previousFile = getSharedFile();
  await sharing.shareFile(timesheet);
  expect(previousFile.exists).toBe(false);
});

test('saveFile numbers a second copy and keeps the first', async () => {
  const directory = new Directory(Paths.document, 'picked');
  directory.create();
  // The library's mock of createFile omits the percent-encoding that both platforms apply.
  directory.createFile = (name) => new File(directory, name);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await sharing.saveFile(timesheet);
  await sharing.saveFile(timesheet);
  expect(directory.list().map((file) => [file.name, file.textSync()])).toEqual([
    ['Timesheet.csv', 'Größe,热水器'],
    ['Timesheet (2).csv', 'Größe,热水器'],
  ]);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'saveFile resolves to false on %s',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
    expect(await sharing.saveFile(timesheet)).toBe(false);
  },
);

test('pickDocument supplies a type when the provider reports none', async () => {
  const asset = { uri: 'file:///cache/a.csv', name: 'a.csv' };
  getDocumentAsync.mockResolvedValue({ assets: [{ ...asset, size: 12 }] });
  const uploadPart = { ...asset, type: 'application/octet-stream' };
  expect(await sharing.pickDocument()).toEqual({ name: 'a.csv', sizeBytes: 12, uploadPart });
});

test('pickDocument resolves to null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await sharing.pickDocument()).toBeNull();
});
