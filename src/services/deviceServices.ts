import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createBlackjackServices } from './blackjackServices';
import { systemClock } from './clock';
import { createEquityEvaluator } from './equityEvaluator';
import { phoneFileService } from './files/phoneFileService';
import { webFileService } from './files/webFileService';
import { deviceHaptics } from './haptics';
import type { Services } from './services';
import { createBrowserTabLock } from './tabLock/browserTabLock';
import { singleInstanceLock } from './tabLock/tabLock';
import { createDeviceWakeLock } from './wakeLock';

export function createDeviceServices(): Services {
  const isWeb = Platform.OS === 'web';
  return {
    storage: AsyncStorage,
    tabLock: isWeb ? createBrowserTabLock() : singleInstanceLock,
    files: isWeb ? webFileService : phoneFileService,
    clock: systemClock,
    random: Math.random,
    haptics: deviceHaptics,
    wakeLock: createDeviceWakeLock(),
    equityEvaluator: createEquityEvaluator(systemClock),
    ...createBlackjackServices(systemClock),
  };
}
