import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '@/domain/time';
import { hideToast, useToast } from '@/stores/toast';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { TextButton } from './TextButton';

const MESSAGE_DURATION_MS = 3 * SECOND_MS;
const ACTION_DURATION_MS = 8 * SECOND_MS;
const TAB_BAR_CLEARANCE = 68;

/** Shows the current toast above the keyboard, the tab bar and the home indicator. */
export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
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
