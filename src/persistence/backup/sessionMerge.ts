import { deriveRecordId } from '@/engine/random/recordId';
import type { Session } from '@/engine/session/session';
import type { LoadedSession } from '@/engine/session/sessionState';
import { getSessionTitle, summarizeSession, type SessionSummary } from '@/engine/session/summary';
import { formatDateTime } from '@/engine/text/time';
import { compareNewestFirst } from '@/persistence/recordList';
import { processInBatches } from '@/services/batchRunner';
import type { Clock } from '@/services/clock';
import type { TaskOptions } from '@/services/taskRunner';

import {
  serializeSession,
  type SessionReadResult,
  type SessionRepository,
} from '../sessionRepository';
import type { FileContent } from './fileFormat';
import { createListMerge, type ListMerge } from './listMerge';
import { decodeSessionEntry } from './sessionEntry';

/** Holds text in place of the decoded log, which takes many times the memory. */
export interface PlannedSession {
  readonly summary: SessionSummary;
  readonly recordText: string;
}

export interface SessionMerge extends ListMerge<PlannedSession> {
  /** The file's active session, if it is among `added`. */
  readonly unfinished: LoadedSession | null;
}

/** Ignores `endedAt`, which a session imported unfinished acquires on this device. */
function hasSameContent(stored: Session, imported: Session): boolean {
  return serializeSession(stored) === serializeSession({ ...imported, endedAt: stored.endedAt });
}

function formatSessionName(session: Session): string {
  return `${getSessionTitle(session)} (${formatDateTime(session.startedAt)})`;
}

/** `added` is newest first, so that a store that fills up receives the most recent sessions. */
export async function planSessionMerge(
  file: FileContent,
  repository: SessionRepository,
  clock: Clock,
  options: TaskOptions,
): Promise<SessionMerge> {
  const merge = createListMerge<PlannedSession>();
  const storedIds = new Set(await repository.listSessionIds());
  const addedIds = new Set<string>();
  let unfinished: LoadedSession | null = null;

  async function readStoredSession(sessionId: string): Promise<SessionReadResult> {
    return storedIds.has(sessionId) ? (await repository.readSessions([sessionId]))[0] : 'missing';
  }

  async function planSession(loaded: LoadedSession, isActiveInFile: boolean): Promise<void> {
    const { session, state } = loaded;
    const stored = await readStoredSession(session.id);
    if (stored === 'unreadable') {
      // The unreadable record keeps its key. The new id is repeatable, so a second import finds it.
      const relocated = { ...session, id: deriveRecordId(session.id) };
      await planSession({ session: relocated, state }, isActiveInFile);
    } else if (stored !== 'missing') {
      if (hasSameContent(stored.session, session)) merge.duplicateCount += 1;
      else merge.conflictNames.push(formatSessionName(session));
    } else if (addedIds.has(session.id)) {
      merge.conflictNames.push(formatSessionName(session));
    } else {
      addedIds.add(session.id);
      merge.added.push({
        summary: summarizeSession(loaded),
        recordText: serializeSession(session),
      });
      if (isActiveInFile && session.endedAt === null && !session.drill) unfinished = loaded;
    }
  }

  async function planEntries(entries: readonly unknown[]): Promise<void> {
    for (const loaded of entries.map(decodeSessionEntry)) {
      if (loaded) await planSession(loaded, loaded.session.id === file.activeSessionId);
      else merge.unreadableCount += 1;
    }
  }

  await processInBatches(file.sessions, planEntries, clock, options);
  merge.added.sort((left, right) => compareNewestFirst(left.summary, right.summary));
  return { ...merge, unfinished };
}
