import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Hairline, Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { CaptionText } from '@/components/common/Typography';
import { BLACKJACK_PAYOUTS } from '@/engine/presets/preset';
import {
  FIXED_RULES_TEXT,
  formatPayout,
  GAME_LABELS,
  SPANISH_COUNT_TEXT,
  VARIANT_LABELS,
} from '@/engine/text/presetLabels';
import type { PresetForm, PresetFormErrors } from '@/persistence/presetForm';

const SURRENDER_OPTIONS = listTileOptions({ none: 'None', late: 'Late', early: 'Early' });
const PAYOUT_OPTIONS = BLACKJACK_PAYOUTS.map((value) => ({ value, label: formatPayout(value) }));

interface PresetFieldsProps {
  readonly form: PresetForm;
  readonly errors: PresetFormErrors;
  onChange(changes: Partial<PresetForm>): void;
}

function ShoeFields({ form, errors, onChange }: PresetFieldsProps): ReactNode {
  const isBlackjack = form.game === 'blackjack';
  return (
    <Panel heading="Cards">
      {isBlackjack ? (
        <XStack gap="$md">
          <View flex={1}>
            <TextField
              label="Decks"
              hint="In the shoe"
              inputMode="numeric"
              selectTextOnFocus
              value={form.decks}
              error={errors.decks}
              onChangeText={(decks) => onChange({ decks })}
            />
          </View>
          <View flex={1}>
            <TextField
              label="Penetration"
              hint="% dealt per shuffle"
              inputMode="decimal"
              selectTextOnFocus
              value={form.penetration}
              error={errors.penetration}
              onChangeText={(penetration) => onChange({ penetration })}
            />
          </View>
        </XStack>
      ) : (
        <CaptionText>Hold’em is played with one deck.</CaptionText>
      )}
      <ChoiceTiles
        label="Deck variant"
        options={listTileOptions(VARIANT_LABELS)}
        value={form.variant}
        onChange={(variant) => onChange({ variant })}
      />
      {form.variant === 'spanish48' && (
        <CaptionText size="xs">
          The four 10s are taken out of each deck; J, Q and K stay.
          {isBlackjack && ` There are no Spanish 21 bonuses. ${SPANISH_COUNT_TEXT}`}
        </CaptionText>
      )}
    </Panel>
  );
}

function TableRuleFields({ form, onChange }: PresetFieldsProps): ReactNode {
  return (
    <Panel heading="Table rules">
      <SwitchRow
        label="Dealer hits soft 17"
        description={form.h17 ? 'H17' : 'S17'}
        value={form.h17}
        onChange={(h17) => onChange({ h17 })}
      />
      <Hairline />
      <SwitchRow
        label="Double after split"
        description={form.das ? 'DAS' : 'No DAS'}
        value={form.das}
        onChange={(das) => onChange({ das })}
      />
      <Hairline />
      <ChoiceTiles
        label="Surrender"
        options={SURRENDER_OPTIONS}
        value={form.surrender}
        onChange={(surrender) => onChange({ surrender })}
      />
      <ChoiceTiles
        label="Blackjack payout"
        options={PAYOUT_OPTIONS}
        value={form.bjPayout}
        onChange={(bjPayout) => onChange({ bjPayout })}
      />
      <ChoiceTiles
        label="Counting system"
        options={listTileOptions({ hilo: 'Hi-Lo' })}
        value={form.system}
        onChange={(system) => onChange({ system })}
      />
      <CaptionText size="xs">{FIXED_RULES_TEXT}</CaptionText>
    </Panel>
  );
}

export function PresetFields(props: PresetFieldsProps): ReactNode {
  const { form, errors, onChange } = props;
  return (
    <>
      <Panel>
        <TextField
          label="Name"
          placeholder="Double deck H17"
          value={form.name}
          error={errors.name}
          onChangeText={(name) => onChange({ name })}
        />
        <ChoiceTiles
          label="Game"
          options={listTileOptions(GAME_LABELS)}
          value={form.game}
          onChange={(game) => onChange({ game })}
        />
      </Panel>
      <ShoeFields {...props} />
      {form.game === 'blackjack' && <TableRuleFields {...props} />}
    </>
  );
}
