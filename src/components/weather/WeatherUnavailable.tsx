import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { STATUS_ICON_SIZE } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { weatherMessages } from '@/i18n/messages/weather';
import { spacing } from '@/theme/tokens';

/** Takes the place of the conditions and the forecasts when all have failed with no cache. */
export function WeatherUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name="cloud-off" size={STATUS_ICON_SIZE} />
      <Text variant="row" align="center">
        {useMessages(weatherMessages).unavailable}
      </Text>
      <Button label={useMessages(commonMessages).retry} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.section + spacing.lg,
    paddingBottom: spacing.lg,
  },
});
