import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { useResetAllData } from '@/hooks/useResetAllData';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { createTransferStore } from '@/stores/transferStore';

import { TransferSheet } from './TransferSheet';

export function DataPanel(): ReactNode {
  const stores = useStores();
  const services = useServices();
  const resetAllData = useResetAllData();
  const isFocused = useIsFocused();
  const [transfer] = useState(() => createTransferStore(stores, services));
  const { exportAllData, chooseFile, dismissTransfer } = transfer.getState();

  // A preview is valid only while no other screen can change the data.
  useEffect(() => (isFocused ? dismissTransfer : undefined), [isFocused, dismissTransfer]);

  function askBeforeReset(): void {
    stores.overlays.getState().showDialog({
      title: 'Reset all data?',
      message:
        'Every session, preset, range and setting on this device will be deleted. Only a backup can bring them back.',
      choices: [
        { label: 'Export a backup first', variant: 'secondary', onPress: exportAllData },
        { label: 'Delete everything', variant: 'danger', isDelayed: true, onPress: resetAllData },
      ],
    });
  }

  return (
    <Panel heading="Your data">
      <ListRow
        aria-label="Export all data"
        label="Export all data"
        description="Back up, or move to a new phone"
        glyph="share"
        onPress={exportAllData}
      />
      <Hairline />
      <ListRow
        aria-label="Import data"
        label="Import data"
        description="Add a backup or one session"
        glyph="download"
        onPress={chooseFile}
      />
      <Hairline />
      <Button label="Reset all data" glyph="trash-2" variant="danger" onPress={askBeforeReset} />
      <TransferSheet transfer={transfer} />
    </Panel>
  );
}
