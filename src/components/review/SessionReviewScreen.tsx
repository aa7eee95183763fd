import { useState, type ReactNode } from 'react';

import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StoredSessionLoader } from '@/components/sessions/StoredSessionLoader';
import type { Hand } from '@/engine/session/hand';
import { deleteHand } from '@/engine/session/session';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useHistory, useOverlays } from '@/hooks/useStores';

import { ReviewOverview } from './ReviewOverview';
import { Timeline } from './Timeline';
import { useTimeoutRegrading } from './useTimeoutRegrading';

const TITLE = 'Session Review';

function TimelineReview({ loaded }: { readonly loaded: LoadedSession }): ReactNode {
  const { id, presetSnapshot } = loaded.session;
  const editSession = useHistory((state) => state.editSession);
  const showDialog = useOverlays((state) => state.showDialog);
  const [selectedHand, setSelectedHand] = useState<Hand | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useTimeoutRegrading(loaded);

  function openHand(hand: Hand): void {
    setSelectedHand(hand);
    setIsSheetOpen(true);
  }

  function confirmHandDeletion(stepIndex: number): void {
    function handleConfirm(): void {
      setIsSheetOpen(false);
      void editSession(id, (session) => deleteHand(session, stepIndex));
    }
    showDialog({
      title: 'Delete this hand?',
      message: 'It leaves this session and its figures for good. Any cards you logged stay seen.',
      choices: [{ label: 'Delete hand', variant: 'danger', onPress: handleConfirm }],
    });
  }

  return (
    <Screen title={TITLE} isScrollable={false}>
      <Timeline loaded={loaded} onOpenHand={openHand} onDeleteHand={confirmHandDeletion} />
      {selectedHand && (
        <HandCheckSheet
          title="Hand"
          hands={[selectedHand]}
          rules={presetSnapshot}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label="Delete hand"
              glyph="trash-2"
              variant="danger"
              isCompact
              onPress={() => confirmHandDeletion(selectedHand.stepIndex)}
            />
          }
        />
      )}
    </Screen>
  );
}

function renderLoadedSession(loaded: LoadedSession): ReactNode {
  if (!loaded.session.drill) return <TimelineReview loaded={loaded} />;
  return (
    <Screen title={TITLE}>
      <ReviewOverview loaded={loaded} />
    </Screen>
  );
}

export function SessionReviewScreen({ sessionId }: { readonly sessionId: string }): ReactNode {
  return (
    <StoredSessionLoader sessionId={sessionId} title={TITLE} renderScreen={renderLoadedSession} />
  );
}
