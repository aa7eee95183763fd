import { listUserPresets, type RulePreset } from '@/engine/presets/preset';
import type { SessionSummary } from '@/engine/session/summary';
import type { RecordCounts } from '@/persistence/backup/fileFormat';
import { countPlannedRecords, type ImportPlan } from '@/persistence/backup/importPlan';
import type { PlannedSession } from '@/persistence/backup/sessionMerge';
import type { NamedRange } from '@/persistence/rangeSchema';
import { INITIAL_SETTINGS, type Settings } from '@/persistence/settingsDocument';
import { processInBatches } from '@/services/batchRunner';
import type { Clock } from '@/services/clock';
import type { TaskOptions } from '@/services/taskRunner';

import type { Stores } from './stores';

export interface ImportOutcome {
  readonly isComplete: boolean;
  /** Counts only the records that reached storage. */
  readonly added: RecordCounts;
}

// A failed document write is retried later, so each of the next three functions reverts its own.
// Otherwise records that were reported as not imported would appear afterwards.

async function addPresets({ data, presets }: Stores, added: readonly RulePreset[]): Promise<void> {
  const previous = listUserPresets(presets.getState().presets);
  if (!(await data.presets.saveItems([...previous, ...added]))) {
    await data.presets.saveItems(previous);
    throw new Error(`Cannot store ${added.length} added presets`);
  }
  presets.setState((state) => ({ presets: [...state.presets, ...added] }));
}

async function addRanges({ ranges }: Stores, added: readonly NamedRange[]): Promise<void> {
  const { saveRanges, deleteRange } = ranges.getState();
  if (!(await saveRanges(added))) {
    await Promise.all(added.map(({ id }) => deleteRange(id)));
    throw new Error(`Cannot store ${added.length} added ranges`);
  }
}

async function addSettings({ data, preferences }: Stores, added: Partial<Settings>): Promise<void> {
  if (!(await data.settings.saveChanges(added))) {
    const previous = Object.entries(INITIAL_SETTINGS).filter(([name]) => name in added);
    await data.settings.saveChanges(Object.fromEntries(previous));
    throw new Error(`Cannot store added settings [${Object.keys(added)}]`);
  }
  preferences.setState(added);
}

/** Stops at the first failed write or when `signal` aborts. What was stored until then stays. */
export async function applyImport(
  plan: ImportPlan,
  stores: Stores,
  clock: Clock,
  options: TaskOptions,
): Promise<ImportOutcome> {
  const { data, activeSession, history } = stores;
  const planned = countPlannedRecords(plan);
  const added = { sessions: 0, presets: 0, ranges: 0, settings: 0 };
  const summaries: SessionSummary[] = [];

  async function addSessions(sessions: readonly PlannedSession[]): Promise<void> {
    for (const { summary, recordText } of sessions) {
      if (!(await data.sessions.saveRecordOnce(summary.id, recordText))) {
        throw new Error(`Cannot store session "${summary.id}"`);
      }
      added.sessions += 1;
      // Without the pointer, an unfinished record counts as a finished session.
      if (summary.id === plan.unfinished?.session.id && !activeSession.getState().active) {
        void data.saveActiveSessionId(summary.id);
        activeSession.setState({ active: plan.unfinished });
      } else {
        summaries.push(summary);
      }
    }
  }

  try {
    if (planned.presets > 0) await addPresets(stores, plan.presets);
    added.presets = planned.presets;
    if (planned.ranges > 0) await addRanges(stores, plan.ranges);
    added.ranges = planned.ranges;
    if (planned.settings > 0) await addSettings(stores, plan.settings);
    added.settings = planned.settings;
    await processInBatches(plan.sessions, addSessions, clock, options);
    return { isComplete: true, added };
  } catch {
    return { isComplete: false, added };
  } finally {
    history.getState().addSummaries(summaries);
  }
}
