import { z } from 'zod/v3';

import type { RulePreset } from '@/engine/presets/preset';
import type { LoadedSession } from '@/engine/session/sessionState';
import type { KeyValueStorage } from '@/services/storage';

import { openDocument } from './document';
import { openListDocument, type ListDocument } from './listDocument';
import { createOrderedStorage, type OrderedStorage } from './orderedStorage';
import { userPresetSchema } from './presetSchema';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { openSettingsDocument, type SettingsDocument } from './settingsDocument';

export interface AppData {
  readonly storage: OrderedStorage;
  readonly settings: SettingsDocument;
  readonly presets: ListDocument<RulePreset>;
  readonly sessions: SessionRepository;
  /** The session that was active when the data was opened. */
  readonly activeSession: LoadedSession | null;
  /** Identifies each record that could not be read while opening. */
  readonly unreadableRecordIds: readonly string[];
  saveActiveSessionId(sessionId: string | null): Promise<boolean>;
}

/** Gives each unreadable part of a document an id, so that it is reported once. */
export function listUnreadableIds(name: string, document: { unreadableCount: number }): string[] {
  return Array.from({ length: document.unreadableCount }, (_, index) => `${name}#${index}`);
}

/** Reads only what the first screen needs: settings, presets and the active session. */
export async function openAppData(
  keyValueStorage: KeyValueStorage,
  onWriteFailure: () => void,
): Promise<AppData> {
  const storage = createOrderedStorage(keyValueStorage, onWriteFailure);
  const sessions = createSessionRepository(storage);
  const [settings, presets, pointer] = await Promise.all([
    openSettingsDocument(storage),
    openListDocument(storage, 'presets', userPresetSchema),
    openDocument(storage, 'activeSessionId', z.string().nullable()),
  ]);

  // The pointer is set before a session's first write and cleared after its last, so a kill can
  // leave it on a missing or finished record. Both mean that no session is active.
  const activeSessionId = pointer.values.at(-1);
  const [result] = activeSessionId ? await sessions.readSessions([activeSessionId]) : [];
  const isActive = typeof result === 'object' && result.session.endedAt === null;

  return {
    storage,
    settings,
    presets,
    sessions,
    activeSession: isActive ? result : null,
    unreadableRecordIds: [
      ...listUnreadableIds('settings', settings),
      ...listUnreadableIds('presets', presets),
      ...listUnreadableIds('activeSessionId', pointer),
      ...(activeSessionId && result === 'unreadable' ? [activeSessionId] : []),
    ],
    saveActiveSessionId: pointer.saveValue,
  };
}
