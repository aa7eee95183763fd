import { openStores } from '@/stores/stores';
import { createTransferStore } from '@/stores/transferStore';

import { createMemoryFileService, createPickedFile } from '../standIns/memoryFileService';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createTestServices } from '../standIns/testServices';
import { SAMPLE_ENTRIES } from '../support/backupSamples';
import { waitForWrites } from './storeHarness';

export async function openDevice(entries: Iterable<[string, string]> = []) {
  const storage = createMemoryStorage(entries);
  const files = createMemoryFileService();
  const services = createTestServices({ storage, files });
  const stores = await openStores(services);
  const transfer = createTransferStore(stores, services);

  async function exportText() {
    await transfer.getState().exportAllData();
    return files.sharedFiles.at(-1)!.text;
  }

  async function previewText(text: string) {
    files.pickedFile = createPickedFile(text);
    await transfer.getState().chooseFile();
    return transfer.getState().step;
  }

  async function importText(text: string) {
    await previewText(text);
    await transfer.getState().confirmImport();
    await waitForWrites();
    return transfer.getState().step;
  }

  return { storage, files, stores, transfer, exportText, previewText, importText };
}

export async function createBackupText(entries: Iterable<[string, string]> = SAMPLE_ENTRIES) {
  return (await openDevice(entries)).exportText();
}
