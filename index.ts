import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';
import { registerOfflineCache } from '@/services/offlineCache';

registerApp(createDeviceServices());
registerOfflineCache();
