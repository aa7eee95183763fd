import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/engine/session/session';
import { replaySession, type LoadedSession } from '@/engine/session/sessionState';
import { summarizeSession, type SessionSummary } from '@/engine/session/summary';
import type { SessionRepository } from '@/persistence/sessionRepository';
import { yieldToUi } from '@/services/taskRunner';

import type { ToastState } from './toastStore';

const PAGE_SIZE = 10;

/** Every session except the active one. */
export interface HistoryState {
  /** The pages loaded so far, newest first. */
  readonly summaries: readonly SessionSummary[];
  /** "failed" means that the keys could not be listed; loading again retries. */
  readonly status: 'unloaded' | 'partial' | 'complete' | 'failed';
  /** Loads pages, yielding to the UI between them, until there are `summaryCount` or all. */
  loadSummaries(summaryCount: number, signal?: AbortSignal): Promise<void>;
  /** Resolves to null if the record is missing, unreadable or the active session. */
  loadSession(sessionId: string): Promise<LoadedSession | null>;
  /** Stores a new, edited or restored finished session. */
  saveSession(session: Session): void;
  /** Lists sessions that are stored already. */
  addSummaries(summaries: readonly SessionSummary[]): void;
  deleteSession(sessionId: string): void;
}

function mergeSummaries(
  current: readonly SessionSummary[],
  added: readonly SessionSummary[],
): SessionSummary[] {
  const addedIds = new Set(added.map((summary) => summary.id));
  const merged = current.filter((summary) => !addedIds.has(summary.id)).concat(added);
  return merged.sort((left, right) => (left.id < right.id ? 1 : -1));
}

/** A record whose end was never written is not active unless the pointer says so. */
function markFinished({ session, state }: LoadedSession): LoadedSession {
  return { session: { ...session, endedAt: session.endedAt ?? session.startedAt }, state };
}

export function createHistoryStore(
  repository: SessionRepository,
  toasts: StoreApi<ToastState>,
  getActiveSessionId: () => string | undefined,
): StoreApi<HistoryState> {
  let unloadedIds: string[] | undefined;
  let pageInProgress: Promise<void> | undefined;
  // A page that was read before one of these was saved or deleted must not bring it back.
  const changedIds = new Set<string>();

  async function readFinishedSessions(sessionIds: readonly string[]): Promise<LoadedSession[]> {
    const results = await repository.readSessions(sessionIds);
    const unreadableIds = sessionIds.filter((_, index) => results[index] === 'unreadable');
    toasts.getState().reportUnreadableRecords(unreadableIds);
    return results
      .filter((result) => typeof result === 'object')
      .filter(({ session }) => session.id !== getActiveSessionId())
      .map(markFinished);
  }

  return createStore<HistoryState>((set, get) => {
    async function loadPage(): Promise<void> {
      try {
        unloadedIds ??= await repository.listSessionIds();
      } catch {
        set({ status: 'failed' });
        return;
      }
      const sessions = await readFinishedSessions(unloadedIds.splice(0, PAGE_SIZE));
      const page = sessions
        .filter(({ session }) => !changedIds.has(session.id))
        .map(summarizeSession);
      set({
        summaries: mergeSummaries(get().summaries, page),
        status: unloadedIds.length > 0 ? 'partial' : 'complete',
      });
    }

    return {
      summaries: [],
      status: 'unloaded',

      async loadSummaries(summaryCount, signal) {
        while (get().status !== 'complete' && !signal?.aborted) {
          if (get().status === 'partial' && get().summaries.length >= summaryCount) return;
          pageInProgress ??= loadPage().finally(() => (pageInProgress = undefined));
          await pageInProgress;
          if (get().status !== 'partial') return;
          await yieldToUi();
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

      addSummaries(summaries) {
        for (const summary of summaries) changedIds.add(summary.id);
        set({ summaries: mergeSummaries(get().summaries, summaries) });
      },

      deleteSession(sessionId) {
        void repository.deleteSession(sessionId);
        changedIds.add(sessionId);
        set({ summaries: get().summaries.filter((summary) => summary.id !== sessionId) });
      },
    };
  });
}
