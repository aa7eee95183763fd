import { formatDuration } from '@/engine/text/time';

test.each([
  [12_440, '12.4 s'],
  [59_980, '1 min 0 s'],
  [4_800_000, '1 h 20 min'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
