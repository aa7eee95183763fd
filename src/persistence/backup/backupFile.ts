import { z } from 'zod/v3';

import type { RulePreset } from '@/engine/presets/preset';

import type { NamedRange } from '../rangeSchema';
import type { Settings } from '../settingsDocument';
import {
  BACKUP_FORMAT,
  FILE_FORMAT_VERSION,
  type FileContent,
  type FileProblem,
} from './fileFormat';
import { createFileName } from './fileName';
import { isNewerSessionEntry } from './sessionEntry';
import { normalizeTimestamps } from './timestamps';

const CLOSING_TEXT = '\n]}\n';

const backupSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  presets: z.array(z.unknown()),
  ranges: z.array(z.unknown()),
  activeSessionId: z.string().nullable().catch(null),
  sessions: z.array(z.unknown()),
});

/** Everything on the device except the sessions. */
export interface DeviceDocuments {
  readonly settings: Settings;
  /** The user's presets only. */
  readonly presets: readonly RulePreset[];
  readonly ranges: readonly NamedRange[];
  readonly activeSessionId: string | null;
}

export interface BackupFile {
  readonly name: string;
  readonly chunks: readonly string[];
  readonly sizeBytes: number;
}

export interface BackupWriter {
  addSessionEntry(entryText: string): void;
  getFiles(): BackupFile[];
}

function getUtf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * Writes one session a line, and starts another file before one would exceed `maxFileBytes`.
 * Each file repeats `documents`, so the files can be imported in any order.
 */
export function createBackupWriter(
  documents: DeviceDocuments,
  epochMs: number,
  maxFileBytes: number,
): BackupWriter {
  const exportedAt = new Date(epochMs).toISOString();
  const header = { format: BACKUP_FORMAT, version: FILE_FORMAT_VERSION, exportedAt, ...documents };
  const openingText = `${JSON.stringify(header).slice(0, -1)},"sessions":[`;
  const emptySizeBytes = getUtf8Length(openingText + CLOSING_TEXT);
  const parts = [{ chunks: [openingText], sizeBytes: emptySizeBytes }];

  function addSessionEntry(entryText: string): void {
    const part = parts[parts.length - 1];
    const isFirstEntry = part.chunks.length === 1;
    const chunk = `${isFirstEntry ? '' : ','}\n${entryText}`;
    const sizeBytes = part.sizeBytes + getUtf8Length(chunk);
    if (isFirstEntry || sizeBytes <= maxFileBytes) {
      part.chunks.push(chunk);
      part.sizeBytes = sizeBytes;
    } else {
      parts.push({ chunks: [openingText], sizeBytes: emptySizeBytes });
      addSessionEntry(entryText);
    }
  }

  function getFiles(): BackupFile[] {
    return parts.map(({ chunks, sizeBytes }, partIndex) => {
      const title = parts.length === 1 ? 'backup' : `backup ${partIndex + 1} of ${parts.length}`;
      return { name: createFileName(title, epochMs), chunks: [...chunks, CLOSING_TEXT], sizeBytes };
    });
  }

  return { addSessionEntry, getFiles };
}

export function parseBackupFile(file: unknown): FileContent | FileProblem {
  const parsed = backupSchema.safeParse(file);
  if (!parsed.success) {
    return { problem: 'invalidField', fieldPath: parsed.error.issues[0].path.join('.') };
  }
  if (parsed.data.sessions.some(isNewerSessionEntry)) return { problem: 'newerVersion' };
  return { ...parsed.data, presets: parsed.data.presets.map(normalizeTimestamps) };
}
