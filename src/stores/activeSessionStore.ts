import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  finishSession,
  SESSION_LIMITS,
  type Session,
  type SessionOptions,
} from '@/engine/session/session';
import { extendSession, replaySession, type LoadedSession } from '@/engine/session/sessionState';
import type { Step } from '@/engine/session/step';
import type { AppData } from '@/persistence/appData';
import type { Services } from '@/services/services';

import type { HistoryState } from './historyStore';

export interface ActiveSessionState {
  readonly active: LoadedSession | null;
  /** Ends and keeps the active session first, if there is one. */
  startSession(options: SessionOptions): void;
  /** Stores `steps` in one write. Returns false, and changes nothing, at the session's size limit. */
  appendSteps(steps: readonly Step[]): boolean;
  undoStep(): void;
  updateSession(changes: Partial<Pick<Session, 'isCountHidden' | 'table'>>): void;
  endSession(): void;
}

export function createActiveSessionStore(
  data: AppData,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  history: StoreApi<HistoryState>,
): StoreApi<ActiveSessionState> {
  return createStore<ActiveSessionState>((set, get) => {
    function commitSession(active: LoadedSession): void {
      void data.sessions.saveSession(active.session);
      set({ active });
    }

    return {
      active: data.activeSession,

      startSession(options) {
        get().endSession();
        const session = createSession(options, clock.getEpochMs(), random);
        void data.saveActiveSessionId(session.id);
        commitSession(replaySession(session));
      },

      appendSteps(steps) {
        const { active } = get();
        if (!active) return false;
        const extended = extendSession(active, steps);
        const isWithinLimits =
          extended.state.stepCount <= SESSION_LIMITS.stepCount &&
          extended.state.holdemHands.length <= SESSION_LIMITS.holdemHandCount;
        if (isWithinLimits) commitSession(extended);
        return isWithinLimits;
      },

      undoStep() {
        const session = get().active?.session;
        if (!session || session.steps.length === 0) return;
        commitSession(replaySession({ ...session, steps: session.steps.slice(0, -1) }));
      },

      updateSession(changes) {
        const { active } = get();
        if (active) commitSession({ ...active, session: { ...active.session, ...changes } });
      },

      endSession() {
        const { active } = get();
        if (!active) return;
        history.getState().saveSession(finishSession(active.session, clock.getEpochMs()));
        void data.saveActiveSessionId(null);
        set({ active: null });
      },
    };
  });
}
