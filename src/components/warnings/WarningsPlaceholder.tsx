import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { useMessages } from '@/i18n/language';
import { warningMessages } from '@/i18n/messages/warnings';
import { spacing } from '@/theme/tokens';

/** The outline of one WarningDetail. */
export function WarningsPlaceholder(): ReactElement {
  const messages = useMessages(warningMessages);
  return (
    <View accessible role="progressbar" aria-label={messages.checking} style={styles.placeholder}>
      <Placeholder width="35%" height={16} />
      <Placeholder width="60%" height={36} />
      <Placeholder width="100%" height={16} />
      <Placeholder width="80%" height={16} />
      <Placeholder width="45%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.md, paddingHorizontal: spacing.margin, paddingVertical: spacing.lg },
});
