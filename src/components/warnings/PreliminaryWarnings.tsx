import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import type { AreaPreliminaryWarning } from '@/domain/warnings/areaWarnings';
import { useLanguage, useMessages } from '@/i18n/language';
import { warningMessages } from '@/i18n/messages/warnings';
import { formatPeriod, formatPreliminaryWarning } from '@/i18n/warningNames';
import { spacing } from '@/theme/tokens';

interface PreliminaryWarningsProps {
  warnings: AreaPreliminaryWarning[];
  area: Area;
}

/** The warnings that KMA expects to issue, each with the period in which it would start. */
export function PreliminaryWarnings({ warnings, area }: PreliminaryWarningsProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  return (
    <View>
      <SectionTitle title={messages.preliminaryTitle} note={messages.preliminaryNote} />
      {warnings.map((warning, index) => {
        const name = formatPreliminaryWarning(warning, area, language);
        const period = messages.expectedPeriod(formatPeriod(warning.period, language));
        return (
          <View key={index} accessible aria-label={`${name}, ${period}`} style={styles.row}>
            <Text variant="row">{name}</Text>
            <Text variant="secondary" color="secondaryText">
              {period}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
});
