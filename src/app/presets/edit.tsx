import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PresetEditorScreen } from '@/components/presets/PresetEditorScreen';

export default function PresetEditorRoute(): ReactNode {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  return <PresetEditorScreen id={id} copyOf={copyOf} />;
}
