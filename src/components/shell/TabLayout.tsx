import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View, XStack } from 'tamagui';

import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { StrongText } from '@/components/common/Typography';

const TABS: readonly { routeName: string; label: string; glyph: GlyphName }[] = [
  { routeName: 'index', label: 'Practice', glyph: 'layers' },
  { routeName: 'drills', label: 'Drills', glyph: 'zap' },
  { routeName: 'equity', label: 'Equity', glyph: 'percent' },
  { routeName: 'history', label: 'History', glyph: 'clock' },
  { routeName: 'settings', label: 'Settings', glyph: 'settings' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      alignItems="center"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$sheet"
    >
      <XStack role="tablist" width="100%" maxWidth="$column">
        {TABS.map(({ routeName, label, glyph }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'goldBright' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                paddingHorizontal="$lg"
                paddingVertical="$xs"
                borderRadius="$pill"
                backgroundColor={isSelected ? '$selected' : '$sheet'}
              >
                <Glyph name={glyph} color={color} />
              </View>
              <StrongText size="xs" color={`$${color}`}>
                {label}
              </StrongText>
            </Touchable>
          );
        })}
      </XStack>
    </View>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Tabs are equal until large text makes a label wider than its icon.
  tab: { flexGrow: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
