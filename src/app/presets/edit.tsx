import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const PresetEditorScreen = createDeferredScreen('PresetEditorScreen');

export default function PresetEditorRoute(): ReactNode {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  return <PresetEditorScreen id={id} copyOf={copyOf} />;
}
