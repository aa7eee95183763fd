import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { ToolButton } from '@/components/common/ToolButton';
import { createRecordId } from '@/engine/random/recordId';
import { useServices } from '@/hooks/useServices';
import { useToasts } from '@/hooks/useStores';
import { RANGE_LIMITS, rangeNameSchema } from '@/persistence/rangeSchema';

import { useNamedRanges } from './useNamedRanges';

interface SaveRangeFormProps {
  readonly hands: readonly string[];
  readonly initialName: string;
  onChangeName(name: string): void;
  onSaved(): void;
}

function SaveRangeForm({
  hands,
  initialName,
  onChangeName,
  onSaved,
}: SaveRangeFormProps): ReactNode {
  const { clock, random } = useServices();
  const { ranges, status, saveRanges } = useNamedRanges();
  const showToast = useToasts((state) => state.showToast);
  // One id per form, so that a double press saves one range.
  const [newId] = useState(() => createRecordId(clock.getEpochMs(), random));
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const replaced = ranges.find((range) => range.name.toLowerCase() === name.trim().toLowerCase());

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
    onChangeName(text);
  }

  async function saveRange(): Promise<void> {
    const parsed = rangeNameSchema.safeParse(name);
    if (!parsed.success) {
      setError(parsed.error.issues[0].message);
    } else if (!replaced && ranges.length >= RANGE_LIMITS.rangeCount) {
      setError(`You can keep ${RANGE_LIMITS.rangeCount} ranges. Delete one first`);
    } else {
      onSaved();
      const isStored = await saveRanges([{ id: replaced?.id ?? newId, name: parsed.data, hands }]);
      if (isStored) showToast(`Saved “${parsed.data}”`);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="Button open"
        hint={replaced && 'You have a range with this name.'}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={replaced ? undefined : saveRange}
      />
      <Button
        label={replaced ? 'Replace range' : 'Save range'}
        variant="primary"
        disabled={status === 'unloaded'}
        onPress={saveRange}
      />
    </>
  );
}

interface SaveRangeToolProps extends Pick<SaveRangeFormProps, 'hands'> {
  readonly disabled: boolean;
}

export function SaveRangeTool({ hands, disabled }: SaveRangeToolProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const [unsavedName, setUnsavedName] = useState('');

  function openSheet(): void {
    setOpenCount(openCount + 1);
    setIsOpen(true);
  }

  function handleSaved(): void {
    setUnsavedName('');
    setIsOpen(false);
  }

  return (
    <>
      <ToolButton glyph="bookmark" label="Save" disabled={disabled} onPress={openSheet} />
      <BottomSheet title="Save this range" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SaveRangeForm
          key={openCount}
          hands={hands}
          initialName={unsavedName}
          onChangeName={setUnsavedName}
          onSaved={handleSaved}
        />
      </BottomSheet>
    </>
  );
}
