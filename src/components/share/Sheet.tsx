import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/components/ui/navigateBack';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** A tap outside first hides the keyboard, so that it does not discard the text being typed. */
function handleBackdropPress(): void {
  if (Keyboard.isVisible()) Keyboard.dismiss();
  else navigateBack();
}

/** The content of a transparent route: a sheet at the bottom of the dimmed screen, above the keyboard. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const common = useMessages(commonMessages);
  return (
    // The keyboard covers the home indicator, so the offset cancels the sheet's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingTop: top }]}
    >
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={[styles.backdrop, { backgroundColor: colors.background }]}
      />
      <View
        aria-modal
        role="dialog"
        onAccessibilityEscape={navigateBack}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.text,
            paddingBottom: bottom + spacing.md,
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" maxScale={1.3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" size={24} label={common.close} onPress={navigateBack} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.7 },
  sheet: { flexShrink: 1, borderTopWidth: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.margin },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
});
