export const MAX_UNDO_COUNT = 200;

/** Consecutive edits with the same group are undone together. */
export type EditGroup = symbol;

export interface EditHistory<Value> {
  readonly present: Value;
  /** Oldest first. */
  readonly past: readonly Value[];
  readonly lastGroup?: EditGroup;
}

export function createEditHistory<Value>(present: Value): EditHistory<Value> {
  return { present, past: [] };
}

/** A `value` equal to the present one adds no undo step. */
export function recordEdit<Value>(
  history: EditHistory<Value>,
  value: Value,
  group?: EditGroup,
): EditHistory<Value> {
  const { present, past, lastGroup } = history;
  if (JSON.stringify(value) === JSON.stringify(present)) return history;
  const isSameGroup = group !== undefined && group === lastGroup;
  return {
    present: value,
    past: isSameGroup ? past : [...past, present].slice(-MAX_UNDO_COUNT),
    lastGroup: group,
  };
}

export function undoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const { past } = history;
  return past.length === 0 ? history : { present: past[past.length - 1], past: past.slice(0, -1) };
}

/** Changes the present value without adding an undo step. */
export function amendPresent<Value>(
  { present, past }: EditHistory<Value>,
  changes: Partial<Value>,
): EditHistory<Value> {
  return { present: { ...present, ...changes }, past };
}
