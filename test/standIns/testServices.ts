import { createSeededRandom } from '@/engine/random/random';
import { createBlackjackServices } from '@/services/blackjackServices';
import { systemClock } from '@/services/clock';
import { createEquityEvaluator } from '@/services/equityEvaluator';
import type { Services } from '@/services/services';
import { singleInstanceLock } from '@/services/tabLock/tabLock';

import { createMemoryFileService } from './memoryFileService';
import { createMemoryStorage } from './memoryStorage';
import { createSteppingClock } from './steppingClock';

/** The real engines on empty in-memory storage, with seeded randomness. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: createMemoryStorage(),
    tabLock: singleInstanceLock,
    files: createMemoryFileService(),
    clock: systemClock,
    random: createSeededRandom(1),
    haptics: { playTap: () => undefined },
    wakeLock: { acquireLock: () => () => undefined },
    equityEvaluator: createEquityEvaluator(systemClock),
    ...createBlackjackServices(createSteppingClock(0)),
    ...overrides,
  };
}
