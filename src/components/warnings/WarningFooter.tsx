import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Credit } from '@/components/ui/Credit';
import { Text } from '@/components/ui/Text';
import { getEpochMs } from '@/domain/time';
import type { WarningStatus } from '@/domain/warnings/warningStatus';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { warningMessages } from '@/i18n/messages/warnings';
import { spacing } from '@/theme/tokens';

/** The times of the bulletin and of the check, and the credit. The bulletin does not say when each warning began. */
export function WarningFooter({
  status,
  checkedAt,
}: {
  status: WarningStatus;
  checkedAt: number;
}): ReactElement {
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  const now = useNow();
  const { issuedAt, effectiveAt, preliminaryWarnings } = status;
  const isPending = effectiveAt !== null && getEpochMs(effectiveAt) > now.getTime();
  const notes = [
    preliminaryWarnings === null && messages.preliminaryUnreadable,
    issuedAt !== null && messages.issuedAt(formatTime(issuedAt, now, language)),
    isPending && messages.effectiveAt(formatTime(effectiveAt, now, language)),
    messages.checkedAt(formatTime(checkedAt, now, language)),
  ].filter((note) => note !== false);
  return (
    <View style={styles.footer}>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="secondaryText" align="center">
          {note}
        </Text>
      ))}
      <Credit agency="kma" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs },
});
