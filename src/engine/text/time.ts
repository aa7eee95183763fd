let dateTimeFormat: Intl.DateTimeFormat | undefined;
let dateFormat: Intl.DateTimeFormat | undefined;

/** Uses the device's locale and time zone. */
export function formatDateTime(isoTimestamp: string): string {
  dateTimeFormat ??= new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return dateTimeFormat.format(new Date(isoTimestamp));
}

/** Uses the device's locale and time zone. */
export function formatDate(isoTimestamp: string): string {
  dateFormat ??= new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return dateFormat.format(new Date(isoTimestamp));
}

/** Returns "12.4 s", "3 min 5 s" or "1 h 20 min". */
export function formatDuration(durationMs: number): string {
  const tenthCount = Math.round(durationMs / 100);
  if (tenthCount < 600) return `${(tenthCount / 10).toFixed(1)} s`;
  const secondCount = Math.round(durationMs / 1000);
  const minuteCount = Math.floor(secondCount / 60);
  if (minuteCount < 60) return `${minuteCount} min ${secondCount % 60} s`;
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}
