import { formatInteger, formatQuantity } from '@/engine/text/numbers';
import { BYTES_PER_MB, MAX_IMPORT_BYTES, type FileProblem } from '@/persistence/backup/fileFormat';
import type { ImportPlan } from '@/persistence/backup/importPlan';

const MAX_CONFLICT_NAME_COUNT = 5;

export interface ProblemText {
  readonly title: string;
  readonly message: string;
}

/** Rounds up, so that a file just over the limit never shows the limit as its size. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / 1000)}\u00A0KB`;
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10}\u00A0MB`;
}

export function describeFileProblem(cause: FileProblem): ProblemText {
  switch (cause.problem) {
    case 'empty':
      return {
        title: 'This file is empty',
        message: 'It may not have finished copying. Copy or export it again.',
      };
    case 'oversized':
      return {
        title: 'This file is too large',
        message: `It is ${formatFileSize(cause.sizeBytes)} and the limit is ${formatFileSize(MAX_IMPORT_BYTES)}. Choose a file as Cutcard exported it.`,
      };
    case 'wrongFormat':
      return {
        title: 'This is not a Cutcard file',
        message:
          'Choose a backup or a session that Cutcard exported. If you edited one, save it as JSON in UTF-8.',
      };
    case 'truncated':
      return {
        title: 'This file is cut off',
        message: 'It ends before its data does. Copy or export it again.',
      };
    case 'invalidJson':
      return {
        title: 'This file is damaged',
        message: 'It is not valid JSON. Undo any edits, or export it again.',
      };
    case 'newerVersion':
      return {
        title: 'This file is from a newer Cutcard',
        message: 'Update the app, then import the file again.',
      };
    case 'invalidField':
      return {
        title: 'This file is damaged',
        message: `Its “${cause.fieldPath}” field is missing or invalid. Export it again.`,
      };
    case 'inconsistentField':
      return {
        title: 'This file was edited',
        message: `Its “${cause.fieldPath}” field does not match the rest of the session. Undo that edit, or export it again.`,
      };
    case 'impossibleSession':
      return {
        title: 'This session could not be read',
        message: 'Its cards and plays are not possible under its rules. Export it again.',
      };
  }
}

/** Names the records, so that the user can find them before parting with the other device. */
export function listConflictNotes({ conflictNames }: Pick<ImportPlan, 'conflictNames'>): string[] {
  if (conflictNames.length === 0) return [];
  const subject = formatQuantity(conflictNames.length, 'record is', 'records are');
  const names = conflictNames.slice(0, MAX_CONFLICT_NAME_COUNT).join('; ');
  const omittedCount = conflictNames.length - MAX_CONFLICT_NAME_COUNT;
  const suffix = omittedCount > 0 ? ` and ${formatInteger(omittedCount)} more` : '';
  return [
    `${subject} here in a different version, which is kept: ${names}${suffix}. To take the file’s version, delete yours and import again.`,
  ];
}

/** What the figures of a preview do not show. */
export function listPlanNotes(plan: ImportPlan, hasActiveSession: boolean): string[] {
  const { unfinished, duplicateCount } = plan;
  const notes: string[] = [];
  if (unfinished) {
    notes.push(
      hasActiveSession
        ? 'Its unfinished session goes to History, as you have one in progress.'
        : 'Its unfinished session will be ready to resume in Practice.',
    );
  }
  if (duplicateCount > 0) {
    notes.push(`${formatQuantity(duplicateCount, 'record is', 'records are')} here already.`);
  }
  return [...notes, ...listConflictNotes(plan)];
}
