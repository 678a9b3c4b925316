import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';
import { createUploadPart, downloadToFile } from './fileTransfer';

const PNG_FIRST_BYTE = 0x89;

function detectExtension(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(1)[0] === PNG_FIRST_BYTE ? '.png' : '.jpg';
  } finally {
    handle.close();
  }
}

function getMimeType(file: File): string {
  return file.extension === '.png' ? 'image/png' : 'image/jpeg';
}

/** Paths derive from `scope` and the media id, because an iOS update moves the container. */
export function openNativeFileStore(scope: string): FileStore {
  const directory = new Directory(Paths.document, 'media', scope);

  function findFile(mediaId: string): File | undefined {
    return ['.jpg', '.png']
      .map((extension) => new File(directory, mediaId + extension))
      .find((file) => file.exists);
  }

  /** Writes under a temporary name and renames, so an interrupted write never counts as stored. */
  async function writeAtomically(mediaId: string, write: (file: File) => unknown): Promise<void> {
    directory.create({ intermediates: true, idempotent: true });
    const partialFile = new File(directory, `${randomUUID()}.partial`);
    try {
      await write(partialFile);
      const destination = new File(directory, mediaId + detectExtension(partialFile));
      await partialFile.move(destination, { overwrite: true });
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
  }

  return {
    storeFile: (mediaId, sourceUri) =>
      writeAtomically(mediaId, (file) =>
        sourceUri.startsWith('data:')
          ? file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' })
          : new File(sourceUri).move(file),
      ),
    hasFile: async (mediaId) => findFile(mediaId) !== undefined,
    getDisplayUri: async (mediaId) => findFile(mediaId)?.uri ?? null,
    async readDataUri(mediaId) {
      const file = findFile(mediaId);
      return file ? `data:${getMimeType(file)};base64,${await file.base64()}` : null;
    },
    async getUploadPart(mediaId) {
      const file = findFile(mediaId);
      return file ? createUploadPart(file.uri, file.name, getMimeType(file)) : null;
    },
    downloadFile: (mediaId, request) =>
      writeAtomically(mediaId, (file) => downloadToFile(request, file)),
    deleteFile: async (mediaId) => findFile(mediaId)?.delete(),
    async eraseAll() {
      if (directory.exists) directory.delete();
    },
  };
}
