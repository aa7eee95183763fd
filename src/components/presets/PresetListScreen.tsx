import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { CaptionText } from '@/components/common/Typography';
import { useDefaultPreset } from '@/hooks/useDefaultPreset';
import { usePresets } from '@/hooks/useStores';

import { PresetPanel } from './PresetPanel';

export function PresetListScreen(): ReactNode {
  const presets = usePresets((state) => state.presets);
  const defaultPreset = useDefaultPreset();

  return (
    <Screen
      title="Rule Presets"
      footer={
        <Button
          label="Add preset"
          glyph="plus"
          variant="primary"
          onPress={() => router.navigate('/presets/edit')}
        />
      }
    >
      {presets.map((preset) => (
        <PresetPanel key={preset.id} preset={preset} isDefault={preset.id === defaultPreset.id} />
      ))}
      <CaptionText size="xs" color="$muted">
        The house edge is the share of each bet that perfect play loses on the first hand after a
        shuffle. Built-in presets are read-only: duplicate one to change it.
      </CaptionText>
    </Screen>
  );
}
