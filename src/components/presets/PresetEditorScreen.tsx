import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { XStack } from 'tamagui';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SIX_DECK_PRESET, type RulePreset } from '@/engine/presets/preset';
import { createRecordId } from '@/engine/random/recordId';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useServices } from '@/hooks/useServices';
import { usePresets } from '@/hooks/useStores';
import { createCopyName, createPresetForm, parsePresetForm } from '@/persistence/presetForm';

import { HouseEdgeText } from './HouseEdgeText';
import { PresetFields } from './PresetFields';

interface PresetEditorProps {
  readonly initialPreset: RulePreset;
  readonly isNew: boolean;
}

function PresetEditor({ initialPreset, isNew }: PresetEditorProps): ReactNode {
  const { clock, random } = useServices();
  const savePresets = usePresets((state) => state.savePresets);
  const [initialForm] = useState(() => {
    const id = isNew ? createRecordId(clock.getEpochMs(), random) : initialPreset.id;
    return createPresetForm({ ...initialPreset, id });
  });
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const allowLeaving = useDiscardConfirmation(!shallow(form, initialForm));

  const { preset, errors } = parsePresetForm(form);
  // The house edge shows before the preset has a name.
  const rules = parsePresetForm({ ...form, name: SIX_DECK_PRESET.name }).preset;

  function savePreset(): void {
    setHasSubmitted(true);
    if (!preset) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    savePresets([{ ...preset, updatedAt: new Date(clock.getEpochMs()).toISOString() }]);
    allowLeaving();
    router.dismissTo('/presets');
  }

  return (
    <Screen
      title={isNew ? 'New preset' : 'Edit preset'}
      scrollRef={scrollRef}
      footer={
        <XStack alignItems="center" gap="$md">
          {rules?.game === 'blackjack' && (
            <XStack flex={1}>
              <HouseEdgeText rules={rules} />
            </XStack>
          )}
          <Button label="Save" variant="primary" isFlexible onPress={savePreset} />
        </XStack>
      }
    >
      <PresetFields
        form={form}
        errors={hasSubmitted ? errors : {}}
        onChange={(changes) => setForm({ ...form, ...changes })}
      />
    </Screen>
  );
}

interface PresetEditorScreenProps {
  /** The preset to edit. Omit it to add one. */
  readonly id?: string;
  /** The preset whose rules a new one starts from. */
  readonly copyOf?: string;
}

export function PresetEditorScreen({ id, copyOf }: PresetEditorScreenProps): ReactNode {
  const sourceId = id ?? copyOf;
  const source = usePresets((state) => state.presets.find((preset) => preset.id === sourceId));

  if (sourceId === undefined)
    return <PresetEditor initialPreset={{ ...SIX_DECK_PRESET, name: '' }} isNew />;
  if (!source)
    return <NotFoundScreen title="Preset not found" message="It may have been deleted." />;
  if (id !== undefined && !source.builtIn)
    return <PresetEditor initialPreset={source} isNew={false} />;
  return <PresetEditor initialPreset={{ ...source, name: createCopyName(source.name) }} isNew />;
}
