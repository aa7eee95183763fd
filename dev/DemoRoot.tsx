import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { singleInstanceLock } from '@/services/tabLock/tabLock';
import { FONT_SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { SCENARIOS } from './scenarios';

/** Asks for a scenario, then runs the app on its in-memory storage. A reload starts again. */
export function DemoRoot(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  if (services) return <AppRoot services={services} />;

  return (
    <View style={styles.page} onLayout={() => SplashScreen.hide()}>
      <Text style={styles.title}>Choose a demo scenario</Text>
      {SCENARIOS.map(({ label, createStorage }) => (
        <Button
          key={label}
          title={label}
          color={palette.selected}
          onPress={() =>
            setServices({
              ...createDeviceServices(),
              storage: createStorage(),
              tabLock: singleInstanceLock,
            })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
    backgroundColor: palette.page,
  },
  title: { color: palette.text, fontSize: FONT_SIZE.xl, textAlign: 'center' },
});
