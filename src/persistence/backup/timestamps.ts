import { isJsonObject } from './jsonValue';

const TIMESTAMP_FIELDS = ['startedAt', 'endedAt', 'updatedAt'];
const PRESET_FIELDS = ['preset', 'presetSnapshot'];
const ZONED_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([+-]\d\d):?(\d\d))$/;

/** A value with no time zone is ambiguous, so it is left for validation to refuse. */
function convertToUtc(value: unknown): unknown {
  const match = typeof value === 'string' && ZONED_TIMESTAMP_PATTERN.exec(value);
  if (!match) return value;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const isCalendarDate = new Date(date).toJSON()?.startsWith(date);
  if (!isCalendarDate) return value;
  return new Date(`${date}T${time}${offsetHours}:${offsetMinutes}`).toJSON() ?? value;
}

/** Some JSON tools rewrite timestamps in the local time zone. `record` is a session or a preset. */
export function normalizeTimestamps<Value>(record: Value): Value {
  if (!isJsonObject(record)) return record;
  const changes: Record<string, unknown> = {};
  for (const name of TIMESTAMP_FIELDS) {
    if (name in record) changes[name] = convertToUtc(record[name]);
  }
  for (const name of PRESET_FIELDS) {
    if (name in record) changes[name] = normalizeTimestamps(record[name]);
  }
  return { ...record, ...changes };
}
