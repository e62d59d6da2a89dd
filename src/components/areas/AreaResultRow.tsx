import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Area } from '@/domain/area';
import { findMatchingAlias, getMatchLength } from '@/domain/search/highlight';
import { useAddArea } from '@/hooks/areaActions';
import { formatParentNames, getAreaNames, preventSuffixBreaks } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { joinPhrases } from '@/i18n/phrases';
import { useSavedAreas } from '@/stores/savedAreas';
import { spacing } from '@/theme/tokens';

interface AreaResultRowProps {
  area: Area;
  /** Its match is underlined. A browsed row has no query, and leaves the parent names to the header. */
  query?: string;
}

/** An area in the search results or in the list of its district. Pressing it saves the area. */
export const AreaResultRow = memo(function AreaResultRow({
  area,
  query = '',
}: AreaResultRowProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages(areaMessages);
  const addArea = useAddArea();
  const isSaved = useSavedAreas((state) => state.savedAreas.some(({ areaCode }) => areaCode === area.code));
  const { province, district, neighbourhood } = getAreaNames(area, language);
  const matchLength = getMatchLength(neighbourhood, query);
  const alias = findMatchingAlias(area, query);

  return (
    <Touchable
      label={joinPhrases([
        neighbourhood,
        alias,
        joinPhrases([province, district], ' '),
        isSaved && messages.saved,
      ])}
      onPress={() => addArea(area.code)}
      style={styles.row}
    >
      <View style={styles.names}>
        <View style={styles.title}>
          <Text variant="row">
            <NativeText style={styles.match}>{neighbourhood.slice(0, matchLength)}</NativeText>
            {preventSuffixBreaks(neighbourhood.slice(matchLength))}
          </Text>
          {alias && (
            <Text variant="secondary" color="secondaryText" style={styles.match}>
              {alias}
            </Text>
          )}
        </View>
        {query !== '' && (
          <Text variant="secondary" color="secondaryText">
            {preventSuffixBreaks(formatParentNames(area, language))}
          </Text>
        )}
      </View>
      {isSaved && <Icon name="check" color="secondaryText" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  names: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  match: { textDecorationLine: 'underline' },
});
