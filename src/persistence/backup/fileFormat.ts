export const BACKUP_FORMAT = 'cutcard-backup';
export const SESSION_FILE_FORMAT = 'cutcard-session';
export const FILE_FORMAT_VERSION = 1;

export const BYTES_PER_MB = 1_000_000;
/** A larger history is exported as several files, so that every export can be imported. */
export const MAX_BACKUP_FILE_BYTES = 32 * BYTES_PER_MB;
/** Leaves room for the indentation that an editor adds. */
export const MAX_IMPORT_BYTES = 2 * MAX_BACKUP_FILE_BYTES;
