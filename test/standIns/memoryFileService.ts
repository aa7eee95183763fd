import type { FileService, PickedFile } from '@/services/files/fileService';

export interface MemoryFileService extends FileService {
  /** Oldest first. */
  readonly sharedFiles: { name: string; text: string }[];
  /** What the picker returns. Null cancels it. */
  pickedFile: PickedFile | null;
}

export function createPickedFile(text: string, name = 'backup.json'): PickedFile {
  return { name, sizeBytes: text.length, readText: async () => text, releaseCopy: () => undefined };
}

export function createMemoryFileService(): MemoryFileService {
  const files: MemoryFileService = {
    sharedFiles: [],
    pickedFile: null,
    async shareJsonFile(name, chunks) {
      files.sharedFiles.push({ name, text: chunks.join('') });
    },
    pickFile: async () => files.pickedFile,
    clearSharedFiles() {
      files.sharedFiles.length = 0;
    },
  };
  return files;
}
