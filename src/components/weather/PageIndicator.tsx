import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';
import { useTheme } from '@/theme/theme';

interface PageIndicatorProps {
  pageKeys: AreaKey[];
  selectedIndex: number;
  /** Called when a screen reader adjusts the indicator. */
  onSelect: (index: number) => void;
}

/** A dot for each saved area and an arrow for the current location. One saved area needs no dot. */
export function PageIndicator({ pageKeys, selectedIndex, onSelect }: PageIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(weatherMessages);

  function turnPage(step: number): void {
    if (selectedIndex + step in pageKeys) onSelect(selectedIndex + step);
  }

  if (pageKeys.length === 1 && pageKeys[0] !== CURRENT_LOCATION) return <View style={styles.row} />;
  return (
    <View
      {...createAdjustableProps(turnPage)}
      aria-label={messages.pages}
      aria-valuetext={messages.pagePosition(selectedIndex + 1, pageKeys.length)}
      style={styles.row}
    >
      {pageKeys.map((areaKey, index) => {
        const color = index === selectedIndex ? 'text' : 'inactiveIcon';
        return areaKey === CURRENT_LOCATION ? (
          <Icon key={areaKey} name="near-me" size={11} color={color} />
        ) : (
          <View key={areaKey} style={[styles.dot, { backgroundColor: colors[color] }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    height: 12,
    marginTop: -4,
    marginBottom: 6,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
