import { useRef, useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { ToolButton } from '@/components/common/ToolButton';
import { CaptionText } from '@/components/common/Typography';
import type { EquityInput, EquityResult } from '@/engine/holdem/equity';
import { SESSION_LIMITS } from '@/engine/session/session';
import { getSessionTitle } from '@/engine/session/summary';
import { useActiveSession } from '@/hooks/useStores';

import { useSaveHand, type SaveDestination } from './useSaveHand';

interface SaveHandFormProps {
  readonly initialNote: string;
  onChangeNote(note: string): void;
  onSave(note: string, destination: SaveDestination): void;
}

function SaveHandForm({ initialNote, onChangeNote, onSave }: SaveHandFormProps): ReactNode {
  const session = useActiveSession((state) => state.active?.session);
  const [note, setNote] = useState(initialNote);

  function changeNote(text: string): void {
    setNote(text);
    onChangeNote(text);
  }

  return (
    <>
      <TextField
        label="Note (optional)"
        placeholder="What is worth remembering?"
        hint={`${note.length} of ${SESSION_LIMITS.handNoteLength} characters`}
        multiline
        maxLength={SESSION_LIMITS.handNoteLength}
        value={note}
        onChangeText={changeNote}
      />
      {session && (
        <Button
          label="Save to current session"
          variant="primary"
          onPress={() => onSave(note, 'current')}
        />
      )}
      <Button
        label="Save to a new session"
        variant={session ? 'secondary' : 'primary'}
        onPress={() => onSave(note, 'new')}
      />
      <CaptionText size="xs" color="$muted">
        {session
          ? `The current session is “${getSessionTitle(session)}”. A new one goes straight to History.`
          : 'A new session goes straight to History. To keep several hands together, start a Hold’em session from Practice.'}
      </CaptionText>
    </>
  );
}

interface SaveHandToolProps {
  readonly input: EquityInput;
  readonly result: EquityResult | null;
}

export function SaveHandTool({ input, result }: SaveHandToolProps): ReactNode {
  const saveHand = useSaveHand();
  const [isOpen, setIsOpen] = useState(false);
  const [unsavedNote, setUnsavedNote] = useState('');
  // A second press can arrive before the sheet closes.
  const isSaved = useRef(false);

  function openSheet(): void {
    isSaved.current = false;
    setIsOpen(true);
  }

  function handleSave(note: string, destination: SaveDestination): void {
    if (result === null || isSaved.current) return;
    isSaved.current = saveHand({ ...input, result, note: note.trim() }, destination);
    if (isSaved.current) setUnsavedNote('');
    setIsOpen(false);
  }

  return (
    <>
      <ToolButton glyph="bookmark" label="Save" disabled={result === null} onPress={openSheet} />
      <BottomSheet title="Save this hand" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SaveHandForm initialNote={unsavedNote} onChangeNote={setUnsavedNote} onSave={handleSave} />
      </BottomSheet>
    </>
  );
}
