import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Text, type TextProps } from './Text';

/** The text of an option, underlined while it is the current one and grey otherwise. */
export function OptionLabel({ isSelected, ...textProps }: TextProps & { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.underline, { borderBottomColor: isSelected ? colors.text : 'transparent' }]}>
      <Text color={isSelected ? 'text' : 'secondaryText'} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  underline: { borderBottomWidth: 2, paddingBottom: 2 },
});
