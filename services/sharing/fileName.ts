import type { OutgoingFile } from './Sharing';

/** 60 code points of up to 4 bytes fit the 255-byte limit of a file name. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name that iOS, Android, Windows and file URIs all accept. */
export function getFileName(
  { baseName, format }: Pick<OutgoingFile, 'baseName' | 'format'>,
  copyNumber = 1,
): string {
  const cleanName = baseName.replace(/[\u0000-\u001f\s/\\:*?"<>|#%[\]^{}`]+/g, ' ');
  const shortName = Array.from(cleanName).slice(0, MAX_BASE_NAME_LENGTH).join('');
  const trimmedName = shortName.replace(/^[ .]+|[ .]+$/g, '') || 'Jobslip';
  return `${trimmedName}${copyNumber > 1 ? ` (${copyNumber})` : ''}.${format}`;
}
