import { router } from 'expo-router';

import { SESSION_LIMITS } from '@/engine/session/session';
import type { Step } from '@/engine/session/step';
import { formatInteger } from '@/engine/text/numbers';

import { useStores } from './useStores';

export interface SessionControls {
  /** Appends to the active session. At its size limit, asks to end it and returns false. */
  recordSteps(steps: readonly Step[]): boolean;
  /** Ends the active session and opens its Summary. */
  endSession(): void;
}

export function useSessionControls(): SessionControls {
  const { activeSession, overlays } = useStores();

  function endSession(): void {
    const sessionId = activeSession.getState().active?.session.id;
    if (!sessionId) return;
    if (router.canDismiss()) router.replace(`/summary/${sessionId}`);
    else router.push(`/summary/${sessionId}`);
    activeSession.getState().endSession();
  }

  function recordSteps(steps: readonly Step[]): boolean {
    const { active, appendSteps } = activeSession.getState();
    if (!active) return false;
    if (appendSteps(steps)) return true;
    overlays.getState().showDialog({
      title: 'This session is full',
      message:
        `A session holds ${formatInteger(SESSION_LIMITS.stepCount)} cards and plays, and ` +
        `${SESSION_LIMITS.holdemHandCount} saved Hold’em hands. End this one to keep it, then start another.`,
      choices: [{ label: 'End session', variant: 'primary', onPress: endSession }],
      cancelLabel: 'Not now',
    });
    return false;
  }

  return { recordSteps, endSession };
}
