import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Overlay } from '@/components/common/Overlay';
import { Panel } from '@/components/common/Panel';
import { BodyText, TitleText } from '@/components/common/Typography';
import { useOverlays } from '@/hooks/useStores';
import type { DialogChoice } from '@/stores/overlayStore';
import { SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const CHOICE_DELAY_MS = 600;

function ChoiceButton({ choice }: { readonly choice: DialogChoice }): ReactNode {
  const closeDialog = useOverlays((state) => state.closeDialog);
  const [isEnabled, setIsEnabled] = useState(!choice.isDelayed);

  useEffect(() => {
    if (isEnabled) return undefined;
    const timer = setTimeout(() => setIsEnabled(true), CHOICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  return (
    <Button
      label={choice.label}
      variant={choice.variant}
      disabled={!isEnabled}
      onPress={() => {
        closeDialog();
        choice.onPress();
      }}
    />
  );
}

export function DialogPresenter(): ReactNode {
  const dialog = useOverlays((state) => state.dialog);
  const closeDialog = useOverlays((state) => state.closeDialog);
  const insets = useSafeAreaInsets();
  if (!dialog) return null;

  return (
    <Overlay role="alertdialog" label={dialog.title} isOpen onDismiss={closeDialog}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Panel
          width="100%"
          maxWidth={400}
          marginTop={insets.top}
          marginBottom={insets.bottom}
          padding="$gutter"
          borderColor="$goldBorder"
          backgroundColor="$sheet"
        >
          <TitleText>{dialog.title}</TitleText>
          <BodyText color="$secondary">{dialog.message}</BodyText>
          <YStack gap="$sm" marginTop="$xs">
            {dialog.choices.map((choice) => (
              <ChoiceButton key={choice.label} choice={choice} />
            ))}
            <Button label={dialog.cancelLabel ?? 'Cancel'} variant="plain" onPress={closeDialog} />
          </YStack>
        </Panel>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
  },
});
