import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ShareForm } from '@/components/share/ShareForm';
import { Sheet } from '@/components/share/Sheet';
import { Text } from '@/components/ui/Text';
import { useArea } from '@/hooks/useArea';
import { useMessages } from '@/i18n/language';
import { shareMessages } from '@/i18n/messages/share';
import { spacing } from '@/theme/tokens';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function ShareScreen(): ReactElement {
  const messages = useMessages(shareMessages);
  const { areaKey } = useLocalSearchParams();
  const area = useArea(String(areaKey));
  return (
    <Sheet title={messages.title}>
      {area ? (
        <ShareForm area={area} />
      ) : (
        <Text color="secondaryText" style={styles.message}>
          {messages.unknownArea}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.sm, paddingBottom: spacing.section },
});
