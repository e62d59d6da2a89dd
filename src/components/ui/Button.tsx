import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A screen's main action: a solid rectangle in the text colour. */
export function Button({ label, onPress, disabled = false }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: disabled ? colors.divider : colors.text }]}
    >
      <Text color={disabled ? 'secondaryText' : 'background'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, paddingHorizontal: spacing.margin, paddingVertical: spacing.sm },
});
