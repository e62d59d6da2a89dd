import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Colors } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: keyof Colors;
}

/** A secondary action: underlined text. */
export function TextButton({ label, onPress, color }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress}>
      <Text variant="secondary" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: 'underline' },
});
