import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { hideToast, type Toast, useToast } from '@/stores/toast';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { TextButton } from './TextButton';

const MESSAGE_DURATION_MS = 3 * SECOND_MS;
const ACTION_DURATION_MS = 8 * SECOND_MS;
const SCREEN_READER_ACTION_DURATION_MS = MINUTE_MS;
const TAB_BAR_CLEARANCE = 68;

async function getDurationMs({ action }: Toast): Promise<number> {
  if (!action) return MESSAGE_DURATION_MS;
  const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
  return isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION_MS : ACTION_DURATION_MS;
}

/** Shows the current toast above the keyboard, the tab bar and the home indicator. */
export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const { toastWithAction } = useMessages(commonMessages);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(action ? toastWithAction(message, action.label) : message);
  }, [toast, toastWithAction]);

  useEffect(() => {
    if (!toast) return;
    const timer = getDurationMs(toast).then((durationMs) => setTimeout(hideToast, durationMs));
    return () => void timer.then(clearTimeout);
  }, [toast]);

  // The avoiding view stays mounted, because it learns the keyboard's height only from the event that shows it.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <View
          style={[styles.toast, { backgroundColor: colors.text, marginBottom: bottom + TAB_BAR_CLEARANCE }]}
        >
          <Text
            variant="secondary"
            color="background"
            align={toast.action ? 'left' : 'center'}
            style={styles.text}
          >
            {toast.message}
          </Text>
          {toast.action && (
            <TextButton
              label={toast.action.label}
              color="background"
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            />
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: 48,
    marginHorizontal: spacing.margin,
    paddingHorizontal: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
