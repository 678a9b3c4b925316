import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { hasNativeErrorCode } from '@/services/hasNativeErrorCode';
import { createUploadPart, downloadToFile } from '@/services/media/fileTransfer';

import { getFileName } from './fileName';
import type { FileFormat, OutgoingFile, Sharing } from './Sharing';

/** Android picks the receiving apps by `mimeType`, iOS by `UTI`. */
const FILE_TYPES: Record<FileFormat, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

/** Writes the content under its user-facing name, replacing the previous outgoing file. */
async function stageFile(outgoingFile: OutgoingFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, getFileName(outgoingFile));
  const { content } = outgoingFile;
  if ('text' in content) file.write(content.text);
  else if ('uri' in content) await new File(content.uri).move(file);
  else await downloadToFile(content.download, file);
  return file;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The codes of iOS and of Android.
    if (hasNativeErrorCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'))
      return null;
    throw error;
  }
}

/** iOS refuses to create a file whose name is taken. */
function findUnusedName(directory: Directory, outgoingFile: OutgoingFile): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let copyNumber = 1;
  while (usedNames.has(getFileName(outgoingFile, copyNumber))) copyNumber += 1;
  return getFileName(outgoingFile, copyNumber);
}

export function createNativeSharing(): Sharing {
  return {
    async shareFile(outgoingFile) {
      const file = await stageFile(outgoingFile);
      await shareAsync(file.uri, FILE_TYPES[outgoingFile.format]);
    },
    async saveFile(outgoingFile) {
      const file = await stageFile(outgoingFile);
      const directory = await pickDirectory();
      if (!directory) return false;
      const { mimeType } = FILE_TYPES[outgoingFile.format];
      const bytes = await file.bytes();
      directory.createFile(findUnusedName(directory, outgoingFile), mimeType).write(bytes);
      return true;
    },
    async pickDocument() {
      // No type filter: Android providers report CSV files under many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const { uri, name, size, mimeType } = assets[0];
      const uploadPart = createUploadPart(uri, name, mimeType ?? 'application/octet-stream');
      return { name, sizeBytes: size ?? null, uploadPart };
    },
  };
}
