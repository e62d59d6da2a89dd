import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Credit } from '@/components/ui/Credit';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

/** The credit and the two notices that AirKorea's licence calls for. */
export function AirFooter({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.footer, style]}>
      <Credit agency="airKorea" />
      <Text variant="caption" color="secondaryText" align="center">
        {useMessages(airMessages).disclaimer}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.section },
});
