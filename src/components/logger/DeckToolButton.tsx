import { useState, type ReactNode } from 'react';

import { ToolButton } from '@/components/common/ToolButton';
import { DeckVisualizerSheet } from '@/components/deck/DeckVisualizerSheet';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useStores } from '@/hooks/useStores';

/** Opens the Deck Visualizer on the active session. */
export function DeckToolButton({ disabled }: { readonly disabled?: boolean }): ReactNode {
  const { activeSession } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  // Read on opening, so that logging a card renders nothing here.
  const [snapshot, setSnapshot] = useState<LoadedSession | null>(null);

  function openVisualizer(): void {
    setSnapshot(activeSession.getState().active);
    setIsOpen(true);
  }

  return (
    <>
      <ToolButton glyph="bar-chart-2" label="Deck" disabled={disabled} onPress={openVisualizer} />
      {snapshot && (
        <DeckVisualizerSheet
          config={snapshot.session.presetSnapshot}
          shoe={snapshot.state}
          isExactCards={snapshot.session.isExactCards}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
