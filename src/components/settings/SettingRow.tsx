import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { preventSuffixBreaks } from '@/i18n/areaNames';
import { joinPhrases } from '@/i18n/phrases';

interface SettingRowProps {
  /** The small line above `value`. */
  label?: string;
  value: string;
  /** The screen that the row opens. A row without one is read-only and grey. */
  href?: Href;
}

export function SettingRow({ label, value, href }: SettingRowProps): ReactElement {
  const spokenText = joinPhrases([label, value]);
  const texts = (
    <>
      {label ? (
        <Text variant="secondary" color="secondaryText">
          {label}
        </Text>
      ) : null}
      <Text variant="row" color={href ? 'text' : 'secondaryText'}>
        {preventSuffixBreaks(value)}
      </Text>
    </>
  );
  return href ? (
    <Touchable label={spokenText} onPress={() => router.navigate(href)}>
      {texts}
    </Touchable>
  ) : (
    <View accessible aria-label={spokenText}>
      {texts}
    </View>
  );
}
