import { useState, type ComponentProps, type ReactNode } from 'react';

import { ToolButton } from '@/components/common/ToolButton';

import { DeckVisualizerSheet } from './DeckVisualizerSheet';

type VisualizerToolProps = Omit<ComponentProps<typeof DeckVisualizerSheet>, 'isOpen' | 'onClose'>;

export function VisualizerTool(props: VisualizerToolProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton glyph="bar-chart-2" label="Deck" onPress={() => setIsOpen(true)} />
      <DeckVisualizerSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
