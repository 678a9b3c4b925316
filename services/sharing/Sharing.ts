import type { DownloadRequest } from '@/services/media/FileStore';

export type FileFormat = 'pdf' | 'csv' | 'zip' | 'txt';

/** A file for the user: a temporary file to take over, text to write as UTF-8, or a download. */
export interface OutgoingFile {
  /** The file name without its extension. Characters that file systems refuse are replaced. */
  baseName: string;
  format: FileFormat;
  content: { uri: string } | { text: string } | { download: DownloadRequest };
}

export interface PickedDocument {
  name: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
  /** The value for `formData.append('file', uploadPart)`. It can be sent more than once. */
  uploadPart: Blob;
}

export interface Sharing {
  /** Opens the share sheet. A download is streamed to disk first and rejects unless it is 2xx. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Asks for a directory and writes the file there. Resolves to false when cancelled. */
  saveFile(file: OutgoingFile): Promise<boolean>;
  /** Picks one file of any type; null when cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}
