import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatInteger, formatQuantity } from '@/engine/text/numbers';
import type { BackupFile } from '@/persistence/backup/backupFile';
import { createBackup, type Backup } from '@/persistence/backup/createBackup';
import type { FileProblem } from '@/persistence/backup/fileFormat';
import { planImport, type ImportPlan } from '@/persistence/backup/importPlan';
import { readImportFile } from '@/persistence/backup/readImportFile';
import { ignoreConcurrentCalls } from '@/services/concurrency';
import type { Services } from '@/services/services';
import { yieldToUi, type TaskOptions } from '@/services/taskRunner';

import { applyImport, type ImportOutcome } from './applyImport';
import { countUnreadableDocuments, readDeviceDocuments } from './deviceDocuments';
import type { Stores } from './stores';

export type TransferActivity = 'exporting' | 'checking' | 'importing';

export type TransferStep =
  | { readonly name: 'working'; readonly activity: TransferActivity }
  | { readonly name: 'exported'; readonly backup: Backup }
  | { readonly name: 'preview'; readonly plan: ImportPlan; readonly fileName: string }
  | { readonly name: 'imported'; readonly plan: ImportPlan; readonly outcome: ImportOutcome }
  | { readonly name: 'refused'; readonly cause: FileProblem }
  | { readonly name: 'exportFailed' | 'readFailed' };

/** One export or import at a time. An action does nothing while another is running. */
export interface TransferState {
  /** Stays set after `isOpen` turns false, while the sheet closes. */
  readonly step: TransferStep | null;
  readonly isOpen: boolean;
  /** In [0, 1], in steps of 0.01. */
  readonly progress: number;
  exportAllData(): Promise<void>;
  shareFile(file: BackupFile): Promise<void>;
  /** Opens the picker, then shows what the file would add. */
  chooseFile(): Promise<void>;
  confirmImport(): Promise<void>;
  /** Also stops the running action. */
  dismissTransfer(): void;
}

export function createTransferStore(
  stores: Stores,
  { files, clock }: Pick<Services, 'files' | 'clock'>,
): StoreApi<TransferState> {
  let runningAction: AbortController | null = null;

  return createStore<TransferState>((set, get) => {
    function showStep(step: TransferStep): void {
      if (!runningAction?.signal.aborted) set({ step, isOpen: true, progress: 0 });
    }

    function reportProgress(progress: number): void {
      set({ progress: Math.floor(progress * 100) / 100 });
    }

    async function runAction(
      failureName: 'exportFailed' | 'readFailed',
      action: (options: Required<TaskOptions>) => Promise<void>,
    ): Promise<void> {
      if (runningAction) return;
      runningAction = new AbortController();
      try {
        await action({ signal: runningAction.signal, onProgress: reportProgress });
      } catch {
        showStep({ name: failureName });
      }
      runningAction = null;
    }

    const shareFile = ignoreConcurrentCalls(({ name, chunks }: BackupFile) =>
      files.shareJsonFile(name, chunks).catch(() => showStep({ name: 'exportFailed' })),
    );

    async function exportBackup(options: Required<TaskOptions>): Promise<void> {
      showStep({ name: 'working', activity: 'exporting' });
      const documents = await readDeviceDocuments(stores);
      const backup = await createBackup(documents, stores.data.sessions, clock, options);
      const unreadableCount = backup.unreadableCount + countUnreadableDocuments(stores);
      showStep({ name: 'exported', backup: { ...backup, unreadableCount } });
      if (backup.files.length === 1 && !options.signal.aborted) void shareFile(backup.files[0]);
    }

    async function previewFile(options: TaskOptions): Promise<void> {
      const file = await files.pickFile();
      if (!file) return;
      showStep({ name: 'working', activity: 'checking' });
      // Lets the sheet appear before the file is parsed, which cannot be sliced.
      await yieldToUi();
      const content = await readImportFile(file).finally(file.releaseCopy);
      if ('problem' in content) {
        showStep({ name: 'refused', cause: content });
        return;
      }
      const documents = await readDeviceDocuments(stores);
      const plan = await planImport(content, documents, stores.data, clock, options);
      showStep({ name: 'preview', plan, fileName: file.name });
    }

    async function importPreviewedFile(options: Required<TaskOptions>): Promise<void> {
      const { step, isOpen } = get();
      if (step?.name !== 'preview' || !isOpen) return;
      const { plan } = step;
      showStep({ name: 'working', activity: 'importing' });
      const outcome = await applyImport(plan, stores, clock, options);
      showStep({ name: 'imported', plan, outcome });
      if (!options.signal.aborted) return;
      const addedText = formatInteger(outcome.added.sessions);
      const plannedText = formatQuantity(plan.sessions.length, 'session');
      stores.toasts.getState().showToast(`Import stopped after ${addedText} of ${plannedText}`);
    }

    return {
      step: null,
      isOpen: false,
      progress: 0,
      exportAllData: () => runAction('exportFailed', exportBackup),
      shareFile,
      chooseFile: () => runAction('readFailed', previewFile),
      confirmImport: () => runAction('readFailed', importPreviewedFile),
      dismissTransfer() {
        runningAction?.abort();
        set({ isOpen: false });
      },
    };
  });
}
