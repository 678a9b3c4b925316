import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createNativeImageSource } from './createNativeImageSource';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const imageSource = createNativeImageSource();

function mockDecodedImage(width, height) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

afterEach(() => jest.resetAllMocks());

test('capturePhoto does not open the camera when the permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await imageSource.capturePhoto()).toEqual({ status: 'permissionDenied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [[{ uri: 'file:///a.jpg' }], { status: 'captured', uri: 'file:///a.jpg' }],
  [null, { status: 'cancelled' }],
])('capturePhoto maps the assets %j to %j', async (assets, expected) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets });
  expect(await imageSource.capturePhoto()).toEqual(expected);
});

test('pickPhotos allows several images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });
  expect(await imageSource.pickPhotos()).toEqual(['a', 'b']);
  expect(launchImageLibraryAsync.mock.calls[0][0].allowsMultipleSelection).toBe(true);
});

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1500, []],
  [640, 480, []],
])('resizePhoto of %d×%d calls resize with %j', async (width, height, expectedCalls) => {
  const { context } = mockDecodedImage(width, height);
  await imageSource.resizePhoto('file:///a.jpg');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('resizePhoto saves a JPEG at quality 0.8', async () => {
  const { image } = mockDecodedImage(640, 480);
  expect(await imageSource.resizePhoto('file:///a.heic')).toBe('file:///cache/resized');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('resizePhoto releases the bitmap when saving fails', async () => {
  const { image, context } = mockDecodedImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('disk full'));
  await expect(imageSource.resizePhoto('file:///a.jpg')).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('pickLogo saves a PNG, which keeps transparency', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///logo.png' }] });
  const { image } = mockDecodedImage(1200, 400);
  await imageSource.pickLogo();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test.each([
  [
    'a photo',
    { canceled: false, assets: [{ uri: 'file:///cache/1.jpg' }] },
    ['file:///cache/1.jpg'],
  ],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['nothing', null, []],
])('takePendingPhotos reads a pending result that holds %s', async (_, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await imageSource.takePendingPhotos()).toEqual(expectedUris);
});
