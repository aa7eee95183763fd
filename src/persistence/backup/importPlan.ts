import { BUILT_IN_PRESETS, type RulePreset } from '@/engine/presets/preset';
import type { Clock } from '@/services/clock';
import type { TaskOptions } from '@/services/taskRunner';

import type { AppData } from '../appData';
import { userPresetSchema } from '../presetSchema';
import { namedRangeSchema, type NamedRange } from '../rangeSchema';
import { INITIAL_SETTINGS, parseSettingsFields, type Settings } from '../settingsDocument';
import type { DeviceDocuments } from './backupFile';
import type { FileContent, RecordCounts } from './fileFormat';
import { getContentKey, planListMerge } from './listMerge';
import { planSessionMerge, type PlannedSession, type SessionMerge } from './sessionMerge';

/** What an import will add. Making a plan writes nothing. */
export interface ImportPlan extends Readonly<Omit<SessionMerge, 'added'>> {
  readonly sessions: readonly PlannedSession[];
  readonly presets: readonly RulePreset[];
  readonly ranges: readonly NamedRange[];
  readonly settings: Partial<Settings>;
}

export function countPlannedRecords(plan: ImportPlan): RecordCounts {
  return {
    sessions: plan.sessions.length,
    presets: plan.presets.length,
    ranges: plan.ranges.length,
    settings: Object.keys(plan.settings).length,
  };
}

export function isPlanEmpty(plan: ImportPlan): boolean {
  return Object.values(countPlannedRecords(plan)).every((count) => count === 0);
}

/** The file's default preset may be on the device under another id. */
function findDefaultPresetId(file: FileContent, userPresets: readonly RulePreset[]): string {
  const presetId = file.settings.defaultPresetId;
  const filePreset = file.presets
    .map((entry) => userPresetSchema.safeParse(entry).data)
    .find((preset) => preset?.id === presetId);
  const preset =
    [...BUILT_IN_PRESETS, ...userPresets].find(({ id }) => id === presetId) ??
    userPresets.find((other) => filePreset && getContentKey(other) === getContentKey(filePreset));
  return preset?.id ?? INITIAL_SETTINGS.defaultPresetId;
}

/** A setting is taken only if the device still has its initial value. */
function pickNewSettings(
  fileSettings: Partial<Settings>,
  deviceSettings: Settings,
  data: AppData,
): Partial<Settings> {
  const names = (Object.keys(fileSettings) as (keyof Settings)[]).filter(
    (name) =>
      deviceSettings[name] === INITIAL_SETTINGS[name] &&
      fileSettings[name] !== INITIAL_SETTINGS[name] &&
      !data.settings.isFieldUnreadable(name),
  );
  return Object.fromEntries(names.map((name) => [name, fileSettings[name]]));
}

export async function planImport(
  file: FileContent,
  device: DeviceDocuments,
  data: AppData,
  clock: Clock,
  options: TaskOptions,
): Promise<ImportPlan> {
  const sessions = await planSessionMerge(file, data.sessions, clock, options);
  const presets = planListMerge(file.presets, userPresetSchema, device.presets);
  const ranges = planListMerge(file.ranges, namedRangeSchema, device.ranges);
  const { validFields, invalidFieldCount } = parseSettingsFields(file.settings);
  const defaultPresetId = findDefaultPresetId(file, [...device.presets, ...presets.added]);

  return {
    sessions: sessions.added,
    unfinished: sessions.unfinished,
    presets: presets.added,
    ranges: ranges.added,
    settings: pickNewSettings({ ...validFields, defaultPresetId }, device.settings, data),
    duplicateCount: sessions.duplicateCount + presets.duplicateCount + ranges.duplicateCount,
    conflictNames: [...sessions.conflictNames, ...presets.conflictNames, ...ranges.conflictNames],
    unreadableCount:
      sessions.unreadableCount +
      presets.unreadableCount +
      ranges.unreadableCount +
      invalidFieldCount,
  };
}
