import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { CaptionText } from '@/components/common/Typography';
import { PresetChoices } from '@/components/presets/PresetPicker';
import { SESSION_LIMITS } from '@/engine/session/session';
import { GAME_LABELS, SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useDefaultPreset, useGamePresets } from '@/hooks/useDefaultPreset';

import { useStartSession } from './useStartSession';

export function SessionSetupScreen(): ReactNode {
  const startSession = useStartSession();
  const [game, setGame] = useState(useDefaultPreset().game);
  const [presetId, setPresetId] = useState<string | null>(null);
  const [label, setLabel] = useState('');
  const [isExactCards, setIsExactCards] = useState(false);

  const defaultPreset = useDefaultPreset(game);
  const preset = useGamePresets(game).find(({ id }) => id === presetId) ?? defaultPreset;
  const isBlackjack = game === 'blackjack';

  function submitSetup(): void {
    startSession({
      type: isBlackjack ? 'count' : 'equity',
      presetSnapshot: preset,
      label: label.trim(),
      isExactCards: isExactCards || !isBlackjack,
    });
  }

  return (
    <Screen
      title="Session setup"
      footer={<Button label="Start session" variant="primary" onPress={submitSetup} />}
    >
      <ChoiceTiles
        label="Game"
        isLabelHidden
        options={listTileOptions(GAME_LABELS)}
        value={game}
        onChange={setGame}
      />
      <Panel heading="Rules" paddingBottom="$xs">
        <PresetChoices game={game} preset={preset} onChange={({ id }) => setPresetId(id)} />
        {isBlackjack && preset.variant === 'spanish48' && (
          <CaptionText>{SPANISH_COUNT_TEXT}</CaptionText>
        )}
        <Button
          label="Manage presets"
          glyph="sliders"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/presets')}
        />
      </Panel>
      <Panel>
        <TextField
          label="Label (optional)"
          placeholder="Evening practice"
          maxLength={SESSION_LIMITS.labelLength}
          returnKeyType="done"
          value={label}
          onChangeText={setLabel}
        />
        {isBlackjack && (
          <SwitchRow
            label="Exact cards"
            description="Log suits as well as ranks"
            value={isExactCards}
            onChange={setIsExactCards}
          />
        )}
      </Panel>
    </Screen>
  );
}
