import { useState, type ReactNode } from 'react';

import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { SwitchRow } from '@/components/common/SwitchRow';
import { CaptionText } from '@/components/common/Typography';
import { PresetPicker } from '@/components/presets/PresetPicker';
import { listDeckCounts } from '@/engine/drills/countDeal';
import { formatQuantity } from '@/engine/text/numbers';
import { SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useDefaultPreset } from '@/hooks/useDefaultPreset';
import { usePreferences } from '@/hooks/useStores';

import { DrillFlow } from '../DrillFlow';
import { SpeedStepper } from '../SetupFields';
import { CountDealRun } from './CountDealRun';

const PACE_OPTIONS = [
  { value: false, label: 'Timed' },
  { value: true, label: 'Self-paced' },
];

function describeLength(deckCount: number): string {
  if (deckCount < 1) return 'Short';
  return deckCount > 2 ? 'Shoe' : formatQuantity(deckCount, 'deck');
}

export function CountDealView({ kind }: { readonly kind: 'countdeck' | 'pairs' }): ReactNode {
  const [preset, setPreset] = useState(useDefaultPreset('blackjack'));
  const [speedSec, setSpeedSec] = useState(usePreferences((state) => state.drillSpeed));
  const [isSelfPaced, setIsSelfPaced] = useState(false);
  const [chosenDeckCount, setChosenDeckCount] = useState(1);
  const [hasStops, setHasStops] = useState(false);
  const deckCounts = listDeckCounts(preset.decks);
  const deckCount = deckCounts.includes(chosenDeckCount) ? chosenDeckCount : preset.decks;
  const cardsPerFlash = kind === 'pairs' ? 2 : 1;

  function changeSpeed(nextSpeedSec: number): void {
    setIsSelfPaced(false);
    setSpeedSec(nextSpeedSec);
  }

  const setupFields = (
    <>
      <ChoiceTiles
        label="Pace"
        options={PACE_OPTIONS}
        value={isSelfPaced}
        onChange={setIsSelfPaced}
      />
      {isSelfPaced ? (
        <CaptionText minHeight="$touch">
          Tap to deal, as fast as you can count. A stopwatch times you.
        </CaptionText>
      ) : (
        <SpeedStepper kind={kind} value={speedSec} onChange={setSpeedSec} />
      )}
      <ChoiceTiles
        label="Length"
        options={deckCounts.map((value) => ({ value, label: describeLength(value) }))}
        value={deckCount}
        onChange={setChosenDeckCount}
      />
      <PresetPicker game="blackjack" preset={preset} onChange={setPreset} />
      {preset.variant === 'spanish48' && <CaptionText>{SPANISH_COUNT_TEXT}</CaptionText>}
      <SwitchRow
        label="Stops along the way"
        description="Find where you lose the count"
        value={hasStops}
        onChange={setHasStops}
      />
    </>
  );

  return (
    <DrillFlow kind={kind} preset={preset} setupFields={setupFields} onChangeSpeed={changeSpeed}>
      <CountDealRun
        options={{ deckCount, variant: preset.variant, cardsPerFlash, hasStops }}
        speedSec={isSelfPaced ? 0 : speedSec}
      />
    </DrillFlow>
  );
}
