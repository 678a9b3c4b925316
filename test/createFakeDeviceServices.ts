import { createMemoryFileStores, PNG_DATA_URI } from './createMemoryFileStores';

/** Returns fakes of the file, image, print, share and haptics services; each call succeeds. */
export function createFakeDeviceServices() {
  return {
    openFileStore: createMemoryFileStores(),
    imageSource: {
      capturePhoto: jest.fn().mockResolvedValue({ status: 'captured', uri: PNG_DATA_URI }),
      pickPhotos: jest.fn().mockResolvedValue([PNG_DATA_URI]),
      takePendingPhotos: jest.fn().mockResolvedValue([]),
      resizePhoto: jest.fn(async (uri) => uri),
      pickLogo: jest.fn().mockResolvedValue(PNG_DATA_URI),
      openPermissionSettings: jest.fn().mockResolvedValue(undefined),
    },
    printer: {
      printDocument: jest.fn().mockResolvedValue(undefined),
      createPdfFile: jest.fn().mockResolvedValue('file:///cache/Print/ticket.pdf'),
      PagePreview: jest.fn(() => null),
    },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      saveFile: jest.fn().mockResolvedValue(true),
      pickDocument: jest.fn().mockResolvedValue(null),
    },
    haptics: { playFeedback: jest.fn() },
  };
}
