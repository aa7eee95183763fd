import { processInBatches } from '@/services/batchRunner';
import type { Clock } from '@/services/clock';
import type { TaskOptions } from '@/services/taskRunner';

import type { SessionRepository } from '../sessionRepository';
import { createBackupWriter, type BackupFile, type DeviceDocuments } from './backupFile';
import { MAX_BACKUP_FILE_BYTES, type RecordCounts } from './fileFormat';
import { serializeSessionEntry } from './sessionEntry';

export interface Backup {
  readonly files: readonly BackupFile[];
  readonly counts: RecordCounts;
  /** The number of stored records that were left out. */
  readonly unreadableCount: number;
}

export async function createBackup(
  documents: DeviceDocuments,
  repository: SessionRepository,
  clock: Clock,
  options: TaskOptions,
): Promise<Backup> {
  const writer = createBackupWriter(documents, clock.getEpochMs(), MAX_BACKUP_FILE_BYTES);
  let sessionCount = 0;
  let unreadableCount = 0;

  async function addSessions(sessionIds: readonly string[]): Promise<void> {
    for (const result of await repository.readSessions(sessionIds)) {
      if (result === 'unreadable') {
        unreadableCount += 1;
      } else if (result !== 'missing') {
        writer.addSessionEntry(serializeSessionEntry(result.session));
        sessionCount += 1;
      }
    }
  }

  await processInBatches(await repository.listSessionIds(), addSessions, clock, options);
  const counts = {
    sessions: sessionCount,
    presets: documents.presets.length,
    ranges: documents.ranges.length,
    settings: Object.keys(documents.settings).length,
  };
  return { files: writer.getFiles(), counts, unreadableCount };
}
