import { getDocumentAsync } from 'expo-document-picker';

import { getFileName } from '@/services/sharing/fileName';
import type { OutgoingFile, Sharing } from '@/services/sharing/Sharing';

import { fetchBlob } from './fetchBlob';

async function startDownload(file: OutgoingFile): Promise<void> {
  const { content } = file;
  const blob =
    'text' in content
      ? new Blob([content.text])
      : await fetchBlob('uri' in content ? content.uri : content.download);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  // The fake printer's "PDF" is HTML; the extra extension lets a developer open it.
  link.download = getFileName(file) + (blob.type === 'text/html' ? '.html' : '');
  link.click();
}

/** Sharing and saving both become a browser download. */
export function createFakeSharing(): Sharing {
  return {
    shareFile: startDownload,
    async saveFile(file) {
      await startDownload(file);
      return true;
    },
    async pickDocument() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, uploadPart: file } : null;
    },
  };
}
