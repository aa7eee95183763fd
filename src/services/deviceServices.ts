import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBlackjackServices } from './blackjackServices';
import { systemClock } from './clock';
import { createEquityEvaluator } from './equityEvaluator';
import { deviceHaptics } from './haptics';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    random: Math.random,
    haptics: deviceHaptics,
    equityEvaluator: createEquityEvaluator(systemClock),
    ...createBlackjackServices(systemClock),
  };
}
