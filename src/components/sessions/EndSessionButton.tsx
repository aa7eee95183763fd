import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { useSessionControls } from '@/hooks/useSessionControls';

export function EndSessionButton(): ReactNode {
  const { endSession } = useSessionControls();
  return <Button label="End session" isCompact style={styles.button} onPress={endSession} />;
}

// Large text wraps the label, which leaves room for the screen's title.
const styles = StyleSheet.create({ button: { maxWidth: 96 } });
