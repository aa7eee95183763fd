import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ListRow } from '@/components/common/ListRow';
import { NumberStepper } from '@/components/common/NumberStepper';
import { Hairline, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { PresetPicker } from '@/components/presets/PresetPicker';
import { formatPace } from '@/engine/drills/drillRecords';
import { useDefaultPreset } from '@/hooks/useDefaultPreset';
import { usePreferences } from '@/hooks/useStores';
import { DRILL_SPEED_RANGE } from '@/persistence/settingsDocument';

import { AboutPanel } from './AboutPanel';
import { DataPanel } from './DataPanel';

function RulesPanel(): ReactNode {
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <Panel heading="Rules">
      <YStack gap="$xs">
        <CaptionText>Default preset</CaptionText>
        <PresetPicker
          label="Default preset"
          preset={useDefaultPreset()}
          onChange={({ id }) => updateSettings({ defaultPresetId: id })}
        />
      </YStack>
      <ListRow
        aria-label="Rule Presets"
        label="Rule Presets"
        description="Add or edit table rules"
        glyph="list"
        onPress={() => router.navigate('/presets')}
      />
      <Hairline />
      <ListRow
        aria-label="Strategy Chart"
        label="Strategy Chart"
        description="The basic play for every hand"
        glyph="grid"
        onPress={() => router.navigate('/chart')}
      />
    </Panel>
  );
}

function TrainingPanel(): ReactNode {
  const { haptics, showTrueCount, drillSpeed, updateSettings } = usePreferences((state) => state);
  return (
    <Panel heading="Training">
      <SwitchRow
        label="Show true count"
        description="When off, tap it to reveal it"
        value={showTrueCount}
        onChange={(value) => updateSettings({ showTrueCount: value })}
      />
      <Hairline />
      <SwitchRow
        label="Haptics"
        description="A light tap on every press"
        value={haptics}
        onChange={(value) => updateSettings({ haptics: value })}
      />
      <Hairline />
      <YStack gap="$sm">
        <BodyText>Drill speed</BodyText>
        <NumberStepper
          label="Seconds per card"
          value={drillSpeed}
          range={DRILL_SPEED_RANGE}
          formatValue={(seconds) => `${formatPace(seconds)} a card`}
          onChange={(value) => updateSettings({ drillSpeed: value })}
        />
      </YStack>
    </Panel>
  );
}

export function PreferencesScreen(): ReactNode {
  return (
    <Screen title="Settings" isTab>
      <RulesPanel />
      <TrainingPanel />
      <DataPanel />
      <AboutPanel />
    </Screen>
  );
}
