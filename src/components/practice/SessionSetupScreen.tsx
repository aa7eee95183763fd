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
import { INITIAL_TABLE_OPTIONS, TableOptionsPanel } from '@/components/table/TableOptionsPanel';
import { pickSeed } from '@/engine/random/random';
import { SESSION_LIMITS } from '@/engine/session/session';
import { GAME_LABELS, SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useDefaultPreset, useGamePresets } from '@/hooks/useDefaultPreset';
import { useServices } from '@/hooks/useServices';

import { useStartSession } from './useStartSession';

const MODE_OPTIONS = listTileOptions({ logger: 'Log my own cards', table: 'Deal for me' });

export function SessionSetupScreen(): ReactNode {
  const { random } = useServices();
  const startSession = useStartSession();
  const [game, setGame] = useState(useDefaultPreset().game);
  const [presetId, setPresetId] = useState<string | null>(null);
  const [label, setLabel] = useState('');
  const [isExactCards, setIsExactCards] = useState(false);
  const [mode, setMode] = useState<'logger' | 'table'>('logger');
  const [tableOptions, setTableOptions] = useState(INITIAL_TABLE_OPTIONS);

  const defaultPreset = useDefaultPreset(game);
  const preset = useGamePresets(game).find(({ id }) => id === presetId) ?? defaultPreset;
  const isBlackjack = game === 'blackjack';
  const isTable = isBlackjack && mode === 'table';

  function submitSetup(): void {
    startSession({
      type: isBlackjack ? 'count' : 'equity',
      presetSnapshot: preset,
      label: label.trim(),
      isExactCards: (isExactCards && !isTable) || !isBlackjack,
      table: isTable ? { ...tableOptions, seed: pickSeed(random) } : null,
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
      {isBlackjack && (
        <ChoiceTiles
          label="Cards"
          isLabelHidden
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      )}
      {isBlackjack && !isTable && (
        <CaptionText>
          You deal from a real deck and tap in each card. No deck at hand? Choose “Deal for me”.
        </CaptionText>
      )}
      {isTable && <TableOptionsPanel options={tableOptions} onChange={setTableOptions} />}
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
        {isBlackjack && !isTable && (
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
