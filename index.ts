import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/deviceServices';
import { registerOfflineCache } from '@/services/offlineCache';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
registerOfflineCache();
