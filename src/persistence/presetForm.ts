import { PRESET_LIMITS, STANDARD_HOLDEM_PRESET, type RulePreset } from '@/engine/presets/preset';

import { presetSchema } from './presetSchema';

type TypedField = 'name' | 'decks' | 'penetration';

/** A preset while it is edited, with the typed fields as text. */
export type PresetForm = Omit<RulePreset, TypedField> & Readonly<Record<TypedField, string>>;
export type PresetFormErrors = Partial<Record<TypedField, string>>;

export interface ParsedPresetForm {
  /** Null if there are errors. */
  readonly preset: RulePreset | null;
  readonly errors: PresetFormErrors;
}

const COPY_SUFFIX = ' copy';

export function createPresetForm(preset: RulePreset): PresetForm {
  return { ...preset, decks: String(preset.decks), penetration: String(preset.penetration) };
}

export function createCopyName(name: string): string {
  const keptLength = PRESET_LIMITS.nameLength.max - COPY_SUFFIX.length;
  return [...name].slice(0, keptLength).join('').trimEnd() + COPY_SUFFIX;
}

/** Accepts spaces around the number, a decimal comma and a trailing unit. Otherwise returns NaN. */
function parseTypedNumber(text: string, unitPattern: RegExp): number {
  const numberText = text.normalize('NFKC').trim().replace(unitPattern, '').trim();
  return /^\d+([.,]\d*)?$/.test(numberText) ? Number(numberText.replace(',', '.')) : NaN;
}

function convertForm(form: PresetForm): RulePreset {
  const { id, variant, updatedAt } = form;
  const name = form.name.trim().replace(/\s+/g, ' ');
  if (form.game === 'holdem') {
    return { ...STANDARD_HOLDEM_PRESET, id, name, variant, updatedAt, builtIn: false };
  }
  return {
    ...form,
    name,
    decks: parseTypedNumber(form.decks, /decks?$/i),
    penetration: parseTypedNumber(form.penetration, /%$/),
    builtIn: false,
  };
}

/** Validates with the schema that guards stored presets, so that the two cannot disagree. */
export function parsePresetForm(form: PresetForm): ParsedPresetForm {
  const parsed = presetSchema.safeParse(convertForm(form));
  if (parsed.success) return { preset: parsed.data, errors: {} };
  const entries = parsed.error.issues.map((issue) => [issue.path[0], issue.message]);
  return { preset: null, errors: Object.fromEntries(entries) };
}
