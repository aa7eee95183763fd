import { useEffect, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { useStore, type StoreApi } from 'zustand';

import { RunProgress } from '@/components/common/RunProgress';
import { BodyText, CaptionText, FigureText } from '@/components/common/Typography';
import { sumValues } from '@/engine/math/arithmetic';
import { formatInteger, formatPercent, formatQuantity } from '@/engine/text/numbers';
import { useServices } from '@/hooks/useServices';
import { useActiveSession } from '@/hooks/useStores';
import type { Backup } from '@/persistence/backup/createBackup';
import { countPlannedRecords, isPlanEmpty, type ImportPlan } from '@/persistence/backup/importPlan';
import type { ImportOutcome } from '@/stores/applyImport';
import type { TransferActivity, TransferState, TransferStep } from '@/stores/transferStore';

import { TransferReport } from './TransferReport';
import {
  describeFileProblem,
  formatFileSize,
  listConflictNotes,
  listPlanNotes,
  type ProblemText,
} from './transferText';

const ACTIVITY_LABELS: Readonly<Record<TransferActivity, string>> = {
  exporting: 'Collecting your sessions',
  checking: 'Checking the file',
  importing: 'Adding sessions',
};

export interface TransferStepProps {
  readonly transfer: StoreApi<TransferState>;
  readonly step: TransferStep;
}

function ProgressView({
  transfer,
  label,
}: Pick<TransferStepProps, 'transfer'> & { readonly label: string }): ReactNode {
  const progress = useStore(transfer, (state) => state.progress);
  const { wakeLock } = useServices();
  // Android stops timers when the screen turns off, which would pause a long transfer.
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  return (
    <YStack gap="$sm" paddingVertical="$md">
      <XStack justifyContent="space-between" gap="$md">
        <BodyText flexShrink={1}>{label}</BodyText>
        <FigureText>{formatPercent(progress, 0)}</FigureText>
      </XStack>
      <RunProgress label={label} progress={progress} />
      <CaptionText color="$muted">Close this sheet to stop.</CaptionText>
    </YStack>
  );
}

function BackupView({ backup }: { readonly backup: Backup }): ReactNode {
  const { files, counts, unreadableCount } = backup;
  const size = formatFileSize(sumValues(files.map((file) => file.sizeBytes)));
  return (
    <TransferReport
      glyph="archive"
      title="Your backup is ready"
      message={
        files.length === 1
          ? `${files[0].name} · ${size}`
          : `${size} in ${files.length} files. Save every one.`
      }
      counts={counts}
      unreadableCount={unreadableCount}
      // The share sheet does not report a cancellation, so this never says that a copy was saved.
      notes={[
        'Your data is safe only once this file is saved off this device. To restore it, choose Import data.',
      ]}
    />
  );
}

function PreviewView({
  plan,
  fileName,
}: {
  readonly plan: ImportPlan;
  readonly fileName: string;
}): ReactNode {
  const hasActiveSession = useActiveSession((state) => state.active !== null);
  const notes = listPlanNotes(plan, hasActiveSession);
  const isEmpty = isPlanEmpty(plan);
  return (
    <TransferReport
      glyph="file-text"
      title={isEmpty ? 'Nothing new to add' : 'This file will add'}
      message={fileName}
      counts={isEmpty ? undefined : countPlannedRecords(plan)}
      unreadableCount={plan.unreadableCount}
      notes={isEmpty ? notes : [...notes, 'Nothing you have here is replaced.']}
    />
  );
}

function OutcomeView({
  plan,
  outcome,
}: {
  readonly plan: ImportPlan;
  readonly outcome: ImportOutcome;
}): ReactNode {
  const report = { counts: outcome.added, unreadableCount: plan.unreadableCount };
  return outcome.isComplete ? (
    <TransferReport
      {...report}
      glyph="check"
      color="positive"
      title="Import finished"
      message="These were added to this device."
      notes={listConflictNotes(plan)}
    />
  ) : (
    <TransferReport
      {...report}
      glyph="alert-triangle"
      color="negative"
      title="Storage is full"
      message={`The import stopped after ${formatInteger(outcome.added.sessions)} of ${formatQuantity(plan.sessions.length, 'session')}, newest first. Only these were added.`}
      notes={['Keep the file. Free some space, then import it again to add the rest.']}
    />
  );
}

function ProblemView(text: ProblemText): ReactNode {
  return (
    <TransferReport
      {...text}
      glyph="alert-triangle"
      color="negative"
      notes={['Nothing on this device was changed.']}
    />
  );
}

export function TransferStepView({ transfer, step }: TransferStepProps): ReactNode {
  switch (step.name) {
    case 'working':
      return <ProgressView transfer={transfer} label={ACTIVITY_LABELS[step.activity]} />;
    case 'exported':
      return <BackupView backup={step.backup} />;
    case 'preview':
      return <PreviewView plan={step.plan} fileName={step.fileName} />;
    case 'imported':
      return <OutcomeView plan={step.plan} outcome={step.outcome} />;
    case 'refused':
      return <ProblemView {...describeFileProblem(step.cause)} />;
    case 'exportFailed':
      return (
        <ProblemView
          title="The backup was not saved"
          message="Storage may be full. Free some space and try again."
        />
      );
    case 'readFailed':
      return (
        <ProblemView
          title="The file could not be opened"
          message="Save a copy on this device, then choose that copy."
        />
      );
  }
}
