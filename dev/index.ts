import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DemoRoot } from './DemoRoot';

registerRootComponent(DemoRoot);
