export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  getEpochMs(): number;
  /** Monotonic time in milliseconds, for durations. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
