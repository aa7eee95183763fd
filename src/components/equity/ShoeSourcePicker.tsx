import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ChoiceList, type ListOption } from '@/components/common/ChoiceList';
import { tileStyles } from '@/components/common/ChoiceTiles';
import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import { CaptionText } from '@/components/common/Typography';
import { isShoeConcealed, type BlackjackScenario } from '@/engine/calculator/blackjackScenario';
import type { LoadedSession } from '@/engine/session/sessionState';
import { sumRankCounts } from '@/engine/shoe/shoe';
import { formatQuantity } from '@/engine/text/numbers';
import { describePreset } from '@/engine/text/presetLabels';
import { useGamePresets } from '@/hooks/useDefaultPreset';
import { useCalculator } from '@/hooks/useStores';
import { SPACE } from '@/theme/metrics';

/** No preset has an empty id. */
const SESSION_OPTION = '';

interface ShoeSourcePickerProps {
  readonly scenario: BlackjackScenario;
  readonly active: LoadedSession | null;
  readonly isSessionShoe: boolean;
}

export function ShoeSourcePicker({
  scenario,
  active,
  isSessionShoe,
}: ShoeSourcePickerProps): ReactNode {
  const setOptions = useCalculator((state) => state.setOptions);
  const presets = useGamePresets('blackjack');
  const [isOpen, setIsOpen] = useState(false);
  const isConcealed = active !== null && isShoeConcealed(active.session);
  const sourceName = isSessionShoe ? 'Session shoe' : 'Fresh shoe';
  const cardsLeft = `${formatQuantity(sumRankCounts(scenario.shoe.unseen), 'card')} left`;

  const options: ListOption<string>[] = presets.map((preset) => ({
    value: preset.id,
    label: `Fresh: ${preset.name}`,
    description: describePreset(preset),
  }));
  if (active && !isConcealed) {
    options.unshift({
      value: SESSION_OPTION,
      label: 'Session shoe',
      description: `${active.session.presetSnapshot.name}, without the cards seen so far`,
    });
  }

  function chooseSource(value: string): void {
    setIsOpen(false);
    setOptions(
      value === SESSION_OPTION
        ? { declinedSessionId: null }
        : { declinedSessionId: active?.session.id ?? null, freshPresetId: value },
    );
  }

  return (
    <>
      <ListRow
        aria-label={`${sourceName}: ${scenario.rules.name}, ${cardsLeft}`}
        label={`${sourceName} · ${cardsLeft}`}
        description={scenario.rules.name}
        glyph="layers"
        accessory={<Glyph name="chevron-down" color="muted" />}
        onPress={() => setIsOpen(true)}
        style={[tileStyles.tile, styles.row]}
      />
      {isConcealed && (
        <CaptionText size="xs">
          Your session is hiding its count. Its shoe would give that away, so only a fresh one is
          offered.
        </CaptionText>
      )}
      <BottomSheet title="Which shoe?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceList
          label="Shoe"
          options={options}
          value={isSessionShoe ? SESSION_OPTION : scenario.rules.id}
          onChange={chooseSource}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md, paddingVertical: 2 } });
