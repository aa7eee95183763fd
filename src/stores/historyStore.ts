import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/engine/session/session';
import { replaySession, type LoadedSession } from '@/engine/session/sessionState';
import { summarizeSession, type SessionSummary } from '@/engine/session/summary';
import { formatQuantity } from '@/engine/text/numbers';
import type { SessionRepository } from '@/persistence/sessionRepository';
import type { Clock } from '@/services/clock';
import { startSlice, yieldToUi } from '@/services/taskRunner';

import { createSummaryIndex } from './summaryIndex';
import type { ToastState } from './toastStore';

const DELETION_TOAST_KEY = 'sessionDeleted';

/** Every session except the active one. */
export interface HistoryState {
  /** The newest sessions, newest first, with none missing between them. */
  readonly summaries: readonly SessionSummary[];
  /** "failed" means that the keys could not be listed; loading again retries. */
  readonly status: 'unloaded' | 'partial' | 'complete' | 'failed';
  /** The share of the stored records that `summaries` covers, in [0, 1]. */
  readonly loadedFraction: number;
  /** Increases whenever a session is saved or deleted. */
  readonly revision: number;
  /** Loads pages in time slices until there are `summaryCount` summaries, or all. */
  loadSummaries(summaryCount: number, signal?: AbortSignal): Promise<void>;
  /** Resolves to null if the record is missing, unreadable or the active session. */
  loadSession(sessionId: string): Promise<LoadedSession | null>;
  /** Stores a new or restored finished session. */
  saveSession(session: Session): void;
  /** Applies `edit` to the latest stored version. Resolves to false if that cannot be read. */
  editSession(sessionId: string, edit: (session: Session) => Session): Promise<boolean>;
  /** Lists sessions that are stored already. */
  addSummaries(summaries: readonly SessionSummary[]): void;
  deleteSession(sessionId: string): void;
  /** Shows a toast whose Undo restores every session deleted while the toast was visible. */
  deleteSessionWithUndo(sessionId: string): Promise<void>;
}

/** A record whose end was never written is not active unless the pointer says so. */
function markSessionFinished({ session, state }: LoadedSession): LoadedSession {
  return { session: { ...session, endedAt: session.endedAt ?? session.startedAt }, state };
}

export function createHistoryStore(
  repository: SessionRepository,
  toasts: StoreApi<ToastState>,
  getActiveSessionId: () => string | undefined,
  clock: Clock,
): StoreApi<HistoryState> {
  const index = createSummaryIndex();
  let pageInProgress: Promise<boolean> | undefined;
  let changeQueueTail: Promise<unknown> = Promise.resolve();
  let restorableSessions: readonly Session[] = [];

  async function readFinishedSessions(sessionIds: readonly string[]): Promise<LoadedSession[]> {
    const results = await repository.readSessions(sessionIds);
    const unreadableIds = sessionIds.filter((_, idIndex) => results[idIndex] === 'unreadable');
    toasts.getState().reportUnreadableRecords(unreadableIds);
    return results
      .filter((result) => typeof result === 'object')
      .filter(({ session }) => session.id !== getActiveSessionId())
      .map(markSessionFinished);
  }

  /** Resolves to false if the keys could not be listed. */
  async function readPage(): Promise<boolean> {
    try {
      if (!index.hasSessionIds()) index.setSessionIds(await repository.listSessionIds());
    } catch {
      return false;
    }
    index.addPage((await readFinishedSessions(index.getNextPageIds())).map(summarizeSession));
    return true;
  }

  /** Serializes read-modify-write changes, so that none is based on a stale record. */
  function enqueueChange<Result>(
    sessionId: string,
    change: (session?: Session) => Result,
  ): Promise<Result> {
    const result = changeQueueTail
      .then(() => readFinishedSessions([sessionId]))
      .then(([loaded]) => change(loaded?.session));
    changeQueueTail = Promise.allSettled([result]);
    return result;
  }

  return createStore<HistoryState>((set, get) => {
    function publishChange(): void {
      set({ summaries: index.flushSummaries(), revision: get().revision + 1 });
    }

    function removeSummary(sessionId: string): void {
      index.removeSummary(sessionId);
      publishChange();
    }

    function showUndoToast(session: Session): void {
      const { toasts: visibleToasts, showToast } = toasts.getState();
      const isVisible = visibleToasts.some(({ key }) => key === DELETION_TOAST_KEY);
      const sessions = isVisible ? [...restorableSessions, session] : [session];
      restorableSessions = sessions;
      const subject = isVisible ? formatQuantity(sessions.length, 'session') : 'Session';
      showToast(`${subject} deleted`, {
        key: DELETION_TOAST_KEY,
        action: { label: 'Undo', onPress: () => sessions.forEach(get().saveSession) },
      });
    }

    return {
      summaries: [],
      status: 'unloaded',
      loadedFraction: 0,
      revision: 0,

      async loadSummaries(summaryCount, signal) {
        let isSliceOver = startSlice(clock);
        while (get().status !== 'complete' && !signal?.aborted) {
          if (get().status === 'partial' && get().summaries.length >= summaryCount) return;
          pageInProgress ??= readPage().finally(() => (pageInProgress = undefined));
          if (!(await pageInProgress)) {
            set({ status: 'failed' });
            return;
          }
          const loadedFraction = index.getReadFraction();
          const status = loadedFraction === 1 ? 'complete' : 'partial';
          const hasEnough = get().summaries.length + index.getPendingCount() >= summaryCount;
          const isDone = status === 'complete' || hasEnough;
          if (isDone || index.isBatchFull()) {
            set({ summaries: index.flushSummaries(), status, loadedFraction });
          }
          if (!isDone && isSliceOver()) {
            await yieldToUi();
            isSliceOver = startSlice(clock);
          }
        }
      },

      async loadSession(sessionId) {
        const [loaded] = await readFinishedSessions([sessionId]);
        return loaded ?? null;
      },

      saveSession(session) {
        void repository.saveSession(session);
        get().addSummaries([summarizeSession(replaySession(session))]);
      },

      editSession: (sessionId, edit) =>
        enqueueChange(sessionId, (session) => {
          if (session) get().saveSession(edit(session));
          return session !== undefined;
        }),

      addSummaries(summaries) {
        index.putSummaries(summaries);
        publishChange();
      },

      deleteSession(sessionId) {
        void repository.deleteSession(sessionId);
        removeSummary(sessionId);
      },

      deleteSessionWithUndo: (sessionId) =>
        enqueueChange(sessionId, (session) => {
          if (session) {
            get().deleteSession(sessionId);
            showUndoToast(session);
          } else {
            // A record that has become unreadable leaves the list but stays in storage.
            removeSummary(sessionId);
          }
        }),
    };
  });
}
