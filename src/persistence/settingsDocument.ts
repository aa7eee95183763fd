import { z } from 'zod/v3';

import { SIX_DECK_PRESET } from '@/engine/presets/preset';

import { openDocument } from './document';
import type { OrderedStorage } from './orderedStorage';

/** Seconds per card. */
export const DRILL_SPEED_RANGE = { min: 0.3, max: 3, step: 0.1 } as const;

const settingFieldsSchema = z.object({
  defaultPresetId: z.string(),
  haptics: z.boolean(),
  drillSpeed: z.number().min(DRILL_SPEED_RANGE.min).max(DRILL_SPEED_RANGE.max),
  showTrueCount: z.boolean(),
});

export type Settings = Readonly<z.infer<typeof settingFieldsSchema>>;

export const INITIAL_SETTINGS: Settings = {
  defaultPresetId: SIX_DECK_PRESET.id,
  haptics: true,
  drillSpeed: 1,
  showTrueCount: false,
};

export interface ParsedSettings {
  readonly validFields: Partial<Settings>;
  readonly invalidFieldCount: number;
}

export interface SettingsDocument {
  /** The settings as they were when the document was opened. */
  readonly settings: Settings;
  readonly unreadableCount: number;
  isFieldUnreadable(name: keyof Settings): boolean;
  saveChanges(changes: Partial<Settings>): Promise<boolean>;
}

/** Validates field by field, so that one invalid setting costs only itself. */
export function parseSettingsFields(fields: Readonly<Record<string, unknown>>): ParsedSettings {
  const presentEntries = Object.entries(settingFieldsSchema.shape).filter(
    ([name]) => name in fields,
  );
  const validEntries = presentEntries
    .filter(([name, schema]) => schema.safeParse(fields[name]).success)
    .map(([name]) => [name, fields[name]]);
  return {
    validFields: Object.fromEntries(validEntries),
    invalidFieldCount: presentEntries.length - validEntries.length,
  };
}

/** An invalid field stays in storage until the user changes that setting. */
export async function openSettingsDocument(storage: OrderedStorage): Promise<SettingsDocument> {
  const document = await openDocument(storage, 'settings', z.record(z.string(), z.unknown()));
  let storedFields: Record<string, unknown> = Object.assign({}, ...document.values);
  const { validFields, invalidFieldCount } = parseSettingsFields(storedFields);
  return {
    settings: { ...INITIAL_SETTINGS, ...validFields },
    unreadableCount: document.unreadableCount + invalidFieldCount,
    isFieldUnreadable: (name) =>
      name in storedFields && !(name in parseSettingsFields(storedFields).validFields),
    saveChanges(changes) {
      storedFields = { ...INITIAL_SETTINGS, ...storedFields, ...changes };
      return document.saveValue(storedFields);
    },
  };
}
