export const BACKUP_FORMAT = 'cutcard-backup';
export const SESSION_FILE_FORMAT = 'cutcard-session';
export const FILE_FORMAT_VERSION = 1;

export const BYTES_PER_MB = 1_000_000;
/** A larger history is exported as several files, so that every export can be imported. */
export const MAX_BACKUP_FILE_BYTES = 32 * BYTES_PER_MB;
/** Leaves room for the indentation that an editor adds. */
export const MAX_IMPORT_BYTES = 2 * MAX_BACKUP_FILE_BYTES;

/** What a backup or a session file holds. The entries are not validated yet. */
export interface FileContent {
  readonly settings: Readonly<Record<string, unknown>>;
  readonly presets: readonly unknown[];
  readonly ranges: readonly unknown[];
  readonly activeSessionId: string | null;
  /** Session records, each with an `id` field added. */
  readonly sessions: readonly unknown[];
}

/** The reason why a whole file is refused. */
export type FileProblem =
  | { readonly problem: 'empty' | 'wrongFormat' | 'truncated' | 'invalidJson' | 'newerVersion' }
  | { readonly problem: 'oversized'; readonly sizeBytes: number }
  | { readonly problem: 'invalidField' | 'inconsistentField'; readonly fieldPath: string }
  | { readonly problem: 'impossibleSession' };

export interface RecordCounts {
  readonly sessions: number;
  readonly presets: number;
  readonly ranges: number;
  readonly settings: number;
}
