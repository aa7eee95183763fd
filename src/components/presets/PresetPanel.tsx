import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Hairline, Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { CaptionText, StrongText } from '@/components/common/Typography';
import type { RulePreset } from '@/engine/presets/preset';
import { describePreset } from '@/engine/text/presetLabels';
import { useOverlays, usePresets } from '@/hooks/useStores';

import { HouseEdgeText } from './HouseEdgeText';

interface PresetPanelProps {
  readonly preset: RulePreset;
  readonly isDefault: boolean;
}

export function PresetPanel({ preset, isDefault }: PresetPanelProps): ReactNode {
  const deletePreset = usePresets((state) => state.deletePreset);
  const showDialog = useOverlays((state) => state.showDialog);

  function confirmDeletion(): void {
    showDialog({
      title: 'Delete this preset?',
      message: `Sessions that used “${preset.name}” keep their own copy of its rules.`,
      choices: [
        { label: 'Delete preset', variant: 'danger', onPress: () => deletePreset(preset.id) },
      ],
    });
  }

  return (
    <Panel role="group" aria-label={preset.name} gap="$xs" paddingBottom="$xs">
      <YStack gap="$xs" paddingBottom="$sm">
        <XStack flexWrap="wrap" alignItems="center" gap="$xs">
          <StrongText size="lg" flexGrow={1} flexShrink={1} maxWidth="100%">
            {preset.name}
          </StrongText>
          <XStack gap="$xs">
            {isDefault && <Tag label="Default" color="goldBright" />}
            {preset.builtIn && <Tag label="Built-in" color="muted" />}
          </XStack>
        </XStack>
        <CaptionText>{describePreset(preset)}</CaptionText>
        {preset.game === 'blackjack' && <HouseEdgeText rules={preset} />}
      </YStack>
      <Hairline />
      <XStack marginHorizontal={-8}>
        <XStack flex={1} flexWrap="wrap" columnGap="$sm">
          {!preset.builtIn && (
            <Button
              label="Edit"
              glyph="edit-2"
              variant="plain"
              isCompact
              onPress={() =>
                router.navigate({ pathname: '/presets/edit', params: { id: preset.id } })
              }
            />
          )}
          <Button
            label="Duplicate"
            glyph="copy"
            variant="plain"
            isCompact
            onPress={() =>
              router.navigate({ pathname: '/presets/edit', params: { copyOf: preset.id } })
            }
          />
        </XStack>
        {!preset.builtIn && (
          <GlyphButton
            glyph="trash-2"
            label="Delete"
            color="negative"
            isPlain
            onPress={confirmDeletion}
          />
        )}
      </XStack>
    </Panel>
  );
}
