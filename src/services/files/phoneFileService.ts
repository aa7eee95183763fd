import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { yieldToUi } from '../taskRunner';
import { JSON_MIME_TYPE, type FileService } from './fileService';

const SHARED_DIRECTORY_NAME = 'exports';
/** `File.write` is synchronous, so a large file is written in several calls. */
const CHUNKS_PER_WRITE = 250;
/** Android 9 and many mail and chat apps do not label a .json file as JSON. */
const PICKER_MIME_TYPES = [JSON_MIME_TYPE, 'text/plain', 'application/octet-stream'];

export const phoneFileService: FileService = {
  async shareJsonFile(fileName, chunks) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    for (let startIndex = 0; startIndex < chunks.length; startIndex += CHUNKS_PER_WRITE) {
      const text = chunks.slice(startIndex, startIndex + CHUNKS_PER_WRITE).join('');
      file.write(text, { append: true });
      await yieldToUi();
    }
    // The file stays in the cache: on Android the receiving app may read it after this resolves.
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
  },

  async pickFile() {
    // `File.pickFileAsync` is not used because it reports every error as a cancellation.
    const { assets } = await getDocumentAsync({
      type: PICKER_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (!assets) return null;
    const cachedCopy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      // Some Android providers give the picker no size.
      sizeBytes: cachedCopy.size,
      readText: () => cachedCopy.text(),
      releaseCopy() {
        if (cachedCopy.exists) cachedCopy.delete();
      },
    };
  },

  clearSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
