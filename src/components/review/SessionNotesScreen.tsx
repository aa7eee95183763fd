import { useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { goBack } from '@/components/common/navigation';
import { Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { StoredSessionLoader } from '@/components/sessions/StoredSessionLoader';
import { SESSION_LIMITS, type Session } from '@/engine/session/session';
import { getSessionTitle } from '@/engine/session/summary';
import { formatInteger } from '@/engine/text/numbers';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useHistory, useToasts } from '@/hooks/useStores';

const TITLE = 'Label and notes';

/** Replaces `maxLength`, which would cut pasted text without a message. */
function getLengthError(text: string, maxLength: number): string | undefined {
  if (text.length <= maxLength) return undefined;
  return `At most ${formatInteger(maxLength)} characters. This has ${formatInteger(text.length)}.`;
}

function SessionNotesForm({ session }: { readonly session: Session }): ReactNode {
  const editSession = useHistory((state) => state.editSession);
  const showToast = useToasts((state) => state.showToast);
  const [labelText, setLabelText] = useState(session.label);
  const [notesText, setNotesText] = useState(session.notes);
  const isSavingRef = useRef(false);
  const allowLeaving = useDiscardConfirmation(
    labelText !== session.label || notesText !== session.notes,
  );
  const label = labelText.trim();
  const notes = notesText.trim();
  const labelError = getLengthError(label, SESSION_LIMITS.labelLength);
  const notesError = getLengthError(notes, SESSION_LIMITS.notesLength);

  async function saveChanges(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    if (await editSession(session.id, (stored) => ({ ...stored, label, notes }))) {
      allowLeaving();
      goBack();
    } else {
      isSavingRef.current = false;
      showToast('Your changes were not saved. Try again.', { tone: 'error' });
    }
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save"
          variant="primary"
          disabled={Boolean(labelError ?? notesError)}
          onPress={() => void saveChanges()}
        />
      }
    >
      <Panel>
        <TextField
          label="Label"
          placeholder={getSessionTitle({ ...session, label: '' })}
          value={labelText}
          error={labelError}
          returnKeyType="done"
          onChangeText={setLabelText}
        />
        <TextField
          label="Notes"
          placeholder="What went well, and what to work on"
          value={notesText}
          error={notesError}
          multiline
          numberOfLines={6}
          onChangeText={setNotesText}
        />
      </Panel>
    </Screen>
  );
}

export function SessionNotesScreen({ sessionId }: { readonly sessionId: string }): ReactNode {
  return (
    <StoredSessionLoader
      sessionId={sessionId}
      title={TITLE}
      renderScreen={({ session }) => <SessionNotesForm session={session} />}
    />
  );
}
