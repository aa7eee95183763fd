export const HELP_LEVELS = ['guided', 'coached', 'exam'] as const;
export type HelpLevel = (typeof HELP_LEVELS)[number];

export const DEALING_PACES = ['slow', 'normal', 'fast', 'instant'] as const;
export type DealingPace = (typeof DEALING_PACES)[number];

export const MAX_SPOT_COUNT = 3;

/** The options of a session in which the app deals. */
export interface TableConfig {
  /** Determines the order of every shoe, so that a resumed round has the same cards. */
  readonly seed: number;
  readonly spotCount: number;
  readonly helpLevel: HelpLevel;
  readonly pace: DealingPace;
  /** The number of steps in the log at the latest hint, so that a restart does not forget it. */
  readonly hintedStepCount?: number;
}
