import { Portal } from '@rn-primitives/portal';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Glyph } from '@/components/common/Glyph';
import { BodyText } from '@/components/common/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useToasts } from '@/hooks/useStores';
import type { Toast } from '@/stores/toastStore';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

export const TOAST_HOST_NAME = 'toasts';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

function ToastView({ toast }: { readonly toast: Toast }): ReactNode {
  const dismissToast = useToasts((state) => state.dismissToast);
  const { key, message, action } = toast;
  const isError = toast.tone === 'error';
  const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(toast.key), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, dismissToast]);

  return (
    <View style={[styles.toast, isError && styles.error, !action && styles.passive]}>
      <Glyph
        name={isError ? 'alert-triangle' : 'info'}
        size={18}
        color={isError ? 'negative' : 'gold'}
      />
      <BodyText role="alert" flex={1} size="sm" paddingVertical="$md">
        {message}
      </BodyText>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          isCompact
          onPress={() => {
            dismissToast(key);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastPresenter(): ReactNode {
  const toasts = useToasts((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  useDoubleTapGuard(toasts.some((toast) => toast.action));
  if (toasts.length === 0) return null;

  return (
    <Portal name="toasts" hostName={TOAST_HOST_NAME}>
      <View key="toasts" style={[styles.list, { top: top + 6 }]}>
        {toasts.map((toast) => (
          <ToastView key={toast.key} toast={toast} />
        ))}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.column,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.gold,
    backgroundColor: palette.track,
  },
  error: { borderColor: palette.negative },
  // Taps pass through to the header below.
  passive: { pointerEvents: 'none' },
});
