import type { PickedFile } from '@/services/files/fileService';

import { parseBackupFile } from './backupFile';
import {
  BACKUP_FORMAT,
  FILE_FORMAT_VERSION,
  MAX_IMPORT_BYTES,
  SESSION_FILE_FORMAT,
  type FileContent,
  type FileProblem,
} from './fileFormat';
import { isJsonObject } from './jsonValue';
import { parseSessionFile } from './sessionFile';

/** Matches a JSON string, including one that the end of the text leaves open. */
const JSON_STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?/g;

/** The messages of `JSON.parse` differ between engines, so the cause is taken from `text`. */
function classifySyntaxError(text: string): FileProblem {
  if (!/^\{\s*("|$)/.test(text)) return { problem: 'wrongFormat' };
  const structure = text.replace(JSON_STRING_PATTERN, '');
  const hasOpenObject = structure.split('{').length > structure.split('}').length;
  return { problem: hasOpenObject ? 'truncated' : 'invalidJson' };
}

function parseFileValue(value: unknown): FileContent | FileProblem {
  if (!isJsonObject(value)) return { problem: 'wrongFormat' };
  const { format, version } = value;
  if (format !== BACKUP_FORMAT && format !== SESSION_FILE_FORMAT) return { problem: 'wrongFormat' };
  if (typeof version === 'number' && version > FILE_FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }
  if (version !== FILE_FORMAT_VERSION) return { problem: 'invalidField', fieldPath: 'version' };
  return format === BACKUP_FORMAT ? parseBackupFile(value) : parseSessionFile(value);
}

/** Rejects only if the device cannot read `file`. */
export async function readImportFile(file: PickedFile): Promise<FileContent | FileProblem> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) return { problem: 'oversized', sizeBytes: file.sizeBytes };
  // `trim` also removes a byte order mark.
  const text = (await file.readText()).trim();
  if (text === '') return { problem: 'empty' };

  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return classifySyntaxError(text);
  }
  return parseFileValue(value);
}
