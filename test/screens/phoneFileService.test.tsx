import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { phoneFileService } from '@/services/files/phoneFileService';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockFiles.get(this.uri)?.length;
    }
    create({ overwrite = false }) {
      if (this.exists && !overwrite) throw new Error(`uri "${this.uri}" exists`);
      mockFiles.set(this.uri, '');
    }
    write(text: string, { append = false }) {
      mockFiles.set(this.uri, (append ? mockFiles.get(this.uri) : '') + text);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`uri "${this.uri}" does not exist`);
      for (const uri of this.listUris()) mockFiles.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const SHARED_URI = 'file:///cache/exports/backup.json';

function pickCachedCopy() {
  const uri = 'file:///cache/DocumentPicker/1.json';
  mockFiles.set(uri, '{}');
  const assets = [{ uri, name: 'backup.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return phoneFileService.pickFile();
}

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(shareAsync).mockClear();
});

test('the share sheet receives a file URI and its type', async () => {
  await phoneFileService.shareJsonFile('backup.json', ['{}']);
  expect(shareAsync).toHaveBeenCalledWith(SHARED_URI, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('every chunk is written in order', async () => {
  const chunks = Array.from({ length: 600 }, (_, index) => `${index},`);
  await phoneFileService.shareJsonFile('backup.json', chunks);
  expect(mockFiles.get(SHARED_URI)).toBe(chunks.join(''));
});

test('a second export with the same name replaces the first', async () => {
  await phoneFileService.shareJsonFile('backup.json', ['[1]']);
  await phoneFileService.shareJsonFile('backup.json', ['[2]']);
  expect(mockFiles.get(SHARED_URI)).toBe('[2]');
});

test('clearSharedFiles deletes exported files only', async () => {
  mockFiles.set('file:///cache/font.ttf', '');
  await phoneFileService.shareJsonFile('backup.json', ['{}']);
  phoneFileService.clearSharedFiles();
  expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('clearSharedFiles succeeds when nothing was exported', () => {
  expect(() => phoneFileService.clearSharedFiles()).not.toThrow();
});

test('a picked file has a size when the provider gives none', async () => {
  expect(await pickCachedCopy()).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
});

test('a picked file is read from its cached copy', async () => {
  expect(await (await pickCachedCopy())?.readText()).toBe('{}');
});

test('releaseCopy deletes the cached copy', async () => {
  (await pickCachedCopy())?.releaseCopy();
  expect(mockFiles.size).toBe(0);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFileService.pickFile()).toBeNull();
});
