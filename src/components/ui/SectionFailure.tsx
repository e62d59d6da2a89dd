import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { TextButton } from './TextButton';

/** Takes the place of one section that failed and has no cached data, while the rest of the screen works. */
export function SectionFailure({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <TextButton label={messages.retry} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
