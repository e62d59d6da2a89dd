import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Credit } from '@/components/ui/Credit';
import { Text } from '@/components/ui/Text';
import type { CloudProduct } from '@/domain/settings';
import { useMessages } from '@/i18n/language';
import { cloudMessages } from '@/i18n/messages/clouds';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface LoopCaptionProps {
  product: CloudProduct;
  /** Why the frames are old. It replaces the hint on how to read the image. */
  note: string | null;
}

/** On a lower window, measured at the system text size, the image needs the hint's space. */
const MIN_HINT_WINDOW_HEIGHT = 700;

export function LoopCaption({ product, note }: LoopCaptionProps): ReactElement {
  const messages = useMessages(cloudMessages);
  const hasRoom = useWindowDimensions().height / useTheme().fontScale >= MIN_HINT_WINDOW_HEIGHT;
  const text = note ?? (hasRoom ? messages.readingHints[product] : null);
  return (
    <View style={[styles.caption, hasRoom && styles.spacious]}>
      {text !== null && (
        <Text variant="caption" color={note ? 'text' : 'secondaryText'} align="center" maxScale={1.5}>
          {text}
        </Text>
      )}
      <Credit agency="kma" />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  spacious: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
