import { listUserPresets } from '@/engine/presets/preset';
import type { DeviceDocuments } from '@/persistence/backup/backupFile';

import type { Stores } from './stores';

/** Rejects if the named ranges cannot be opened, so that a backup never omits them silently. */
export async function readDeviceDocuments(stores: Stores): Promise<DeviceDocuments> {
  const ranges = await stores.ranges.getState().loadRanges();
  const { status } = stores.ranges.getState();
  if (status !== 'loaded') throw new Error(`ranges status must be "loaded", received "${status}"`);

  const { updateSettings, ...settings } = stores.preferences.getState();
  return {
    settings,
    presets: listUserPresets(stores.presets.getState().presets),
    ranges,
    activeSessionId: stores.activeSession.getState().active?.session.id ?? null,
  };
}

export function countUnreadableDocuments({ data, ranges }: Stores): number {
  return (
    data.settings.unreadableCount + data.presets.unreadableCount + ranges.getState().unreadableCount
  );
}
