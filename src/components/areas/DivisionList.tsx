import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Division } from '@/domain/catalogue';
import { type Language, useLanguage } from '@/i18n/language';
import { spacing } from '@/theme/tokens';

import { PickerList } from './PickerList';

export function getDivisionName(division: Division, language: Language): string {
  return language === 'ko' ? division.name : division.englishName;
}

function DivisionRow({ division }: { division: Division }): ReactElement {
  const name = getDivisionName(division, useLanguage());

  function openDivision(): void {
    Keyboard.dismiss();
    router.push({ pathname: '/browse', params: { code: division.code } });
  }

  return (
    <Touchable label={name} onPress={openDivision} style={styles.row}>
      <Text variant="row" style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-right" color="inactiveIcon" />
    </Touchable>
  );
}

/** Provinces or districts. Each opens the list of the level below it. */
export function DivisionList({
  divisions,
  header,
}: {
  divisions: Division[];
  header?: ReactElement;
}): ReactElement {
  return (
    <PickerList
      data={divisions}
      renderItem={({ item }) => <DivisionRow division={item} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  name: { flex: 1 },
});
