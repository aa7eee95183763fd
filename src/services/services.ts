import type { RandomSource } from '@/engine/random/random';

import type { BlackjackServices } from './blackjackServices';
import type { Clock } from './clock';
import type { EquityEvaluator } from './equityEvaluator';
import type { FileService } from './files/fileService';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './storage';
import type { TabLock } from './tabLock/tabLock';
import type { WakeLock } from './wakeLock';

/** Everything that an entry point hands to the app. */
export interface Services extends BlackjackServices {
  readonly storage: KeyValueStorage;
  readonly tabLock: TabLock;
  readonly files: FileService;
  readonly clock: Clock;
  readonly random: RandomSource;
  readonly haptics: Haptics;
  readonly wakeLock: WakeLock;
  readonly equityEvaluator: EquityEvaluator;
}
