import { getDocumentAsync } from 'expo-document-picker';

import { DOUBLE_TAP_MS } from '@/theme/metrics';

import { JSON_MIME_TYPE, type FileService } from './fileService';

/** Safari reads the URL only after the user has confirmed the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const webFileService: FileService = {
  async shareJsonFile(fileName, chunks) {
    const url = URL.createObjectURL(new Blob([...chunks], { type: JSON_MIME_TYPE }));
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
    // Callers ignore presses until a share resolves, so a double tap starts one download.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: [JSON_MIME_TYPE, 'text/plain'],
      base64: false,
    });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      releaseCopy: () => URL.revokeObjectURL(uri),
    };
  },

  // A download leaves no copy in the app.
  clearSharedFiles: () => undefined,
};
