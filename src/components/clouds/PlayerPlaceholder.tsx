import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { getFrameProjection } from '@/domain/frameProjection';
import type { CloudProduct } from '@/domain/settings';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { spacing } from '@/theme/tokens';

import { controlStyles } from './controlStyles';
import { useFittedScale } from './useFittedScale';

/** The player's layout before its first frame. */
export function PlayerPlaceholder({ product }: { product: CloudProduct }): ReactElement {
  const messages = useMessages(commonMessages);
  const { width, height } = getFrameProjection(product);
  const { pointsPerPixel, onLayout } = useFittedScale({ width, height });
  return (
    <View accessible aria-busy role="progressbar" aria-label={messages.loading} style={styles.player}>
      <View onLayout={onLayout} style={styles.viewport}>
        <Placeholder width={width * pointsPerPixel} height={height * pointsPerPixel} style={styles.image} />
      </View>
      <View style={controlStyles.controls}>
        <View style={[controlStyles.row, styles.timeRow]}>
          <Placeholder width={92} height={28} />
          <Placeholder width={64} height={14} />
        </View>
        <View style={controlStyles.row}>
          <Placeholder width="100%" height={12} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  timeRow: { gap: spacing.sm },
});
