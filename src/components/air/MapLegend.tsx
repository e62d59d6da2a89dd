import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GRADES } from '@/domain/air/grades';
import { formatGrade } from '@/i18n/airFormats';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

import { GradeDot } from './GradeDot';
import { PositionMarker } from './PositionMarker';

function LegendItem({ symbol, text }: { symbol: ReactNode; text: string }): ReactElement {
  return (
    <View style={styles.item}>
      {symbol}
      <Text variant="caption" color="secondaryText" maxScale={1.3}>
        {text}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because the map's own label states the grades. */
export function MapLegend({ hasUserPosition }: { hasUserPosition: boolean }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(airMessages);
  return (
    <View aria-hidden style={styles.legend}>
      {[...GRADES, null].map((grade) => (
        <LegendItem key={grade} symbol={<GradeDot grade={grade} />} text={formatGrade(grade, language)} />
      ))}
      {hasUserPosition && <LegendItem symbol={<PositionMarker />} text={messages.yourLocation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
