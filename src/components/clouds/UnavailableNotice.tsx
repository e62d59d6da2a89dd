import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMessages } from '@/i18n/language';
import { cloudMessages } from '@/i18n/messages/clouds';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface UnavailableNoticeProps {
  cause: string;
  isRetrying: boolean;
  onRetry: () => void;
}

const MAX_NOTICE_SCALE = 1.3;

/** The inverted strip above a cached loop that could not be updated. */
export function UnavailableNotice({ cause, isRetrying, onRetry }: UnavailableNoticeProps): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(cloudMessages);
  const { loading, retry } = useMessages(commonMessages);
  const actionLabel = isRetrying ? loading : retry;
  return (
    <View style={[styles.notice, { backgroundColor: colors.text }]}>
      <Icon name="cloud-off" size={20} color="background" />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="secondary" color="background" maxScale={MAX_NOTICE_SCALE}>
          {messages.unavailable}
        </Text>
        <Text variant="caption" color="background" maxScale={MAX_NOTICE_SCALE}>
          {cause}
        </Text>
      </View>
      <Touchable label={actionLabel} onPress={onRetry} disabled={isRetrying}>
        <Text
          variant="secondary"
          color="background"
          align="right"
          maxScale={MAX_NOTICE_SCALE}
          style={!isRetrying && styles.action}
        >
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
  action: { textDecorationLine: 'underline' },
});
