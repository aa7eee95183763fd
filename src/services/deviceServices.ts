import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBlackjackServices } from './blackjackServices';
import { systemClock } from './clock';
import { createEquityEvaluator } from './equityEvaluator';
import { deviceHaptics } from './haptics';
import type { Services } from './services';
import { createDeviceWakeLock } from './wakeLock';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    random: Math.random,
    haptics: deviceHaptics,
    wakeLock: createDeviceWakeLock(),
    equityEvaluator: createEquityEvaluator(systemClock),
    ...createBlackjackServices(systemClock),
  };
}
