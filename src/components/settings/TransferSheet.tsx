import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { isPlanEmpty } from '@/persistence/backup/importPlan';
import type { TransferStep } from '@/stores/transferStore';

import { TransferStepView, type TransferStepProps } from './TransferStepView';

function isExportStep(step: TransferStep): boolean {
  if (step.name === 'working') return step.activity === 'exporting';
  return step.name === 'exported' || step.name === 'exportFailed';
}

function StepButtons({ transfer, step }: TransferStepProps): ReactNode {
  const { exportAllData, shareFile, chooseFile, confirmImport, dismissTransfer } =
    transfer.getState();
  const doneButton = <Button label="Done" variant="primary" onPress={dismissTransfer} />;

  switch (step.name) {
    case 'working':
      return null;
    case 'exported':
      return step.backup.files.map((file, fileIndex, { length: fileCount }) => (
        <Button
          key={file.name}
          label={fileCount === 1 ? 'Save backup' : `Save file ${fileIndex + 1} of ${fileCount}`}
          glyph="share"
          onPress={() => shareFile(file)}
        />
      ));
    case 'preview':
      if (isPlanEmpty(step.plan)) return doneButton;
      return <Button label="Import" variant="primary" onPress={confirmImport} />;
    case 'imported':
      // With no button here, a double tap on Import cannot dismiss the report of a failure.
      return step.outcome.isComplete && doneButton;
    case 'exportFailed':
      return <Button label="Try again" variant="primary" onPress={exportAllData} />;
    case 'refused':
    case 'readFailed':
      return <Button label="Choose another file" variant="primary" onPress={chooseFile} />;
  }
}

export function TransferSheet({ transfer }: Pick<TransferStepProps, 'transfer'>): ReactNode {
  const step = useStore(transfer, (state) => state.step);
  const isOpen = useStore(transfer, (state) => state.isOpen);
  if (!step) return null;

  return (
    <BottomSheet
      title={isExportStep(step) ? 'Export all data' : 'Import data'}
      isOpen={isOpen}
      footer={<StepButtons transfer={transfer} step={step} />}
      onClose={transfer.getState().dismissTransfer}
    >
      <TransferStepView transfer={transfer} step={step} />
    </BottomSheet>
  );
}
