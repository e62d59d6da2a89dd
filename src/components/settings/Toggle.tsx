import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

const DOT_SIZE = 12;
const STROKE_WIDTH = 2;

/** A line with a dot: hollow at the left when off, and solid at the right when on. */
export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactElement {
  const colorName = disabled ? 'secondaryText' : 'text';
  const color = useTheme().colors[colorName];
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={[styles.track, { flexDirection: isOn ? 'row-reverse' : 'row' }]}>
        <View style={[styles.dot, { borderColor: color }, isOn && { backgroundColor: color }]} />
        <View style={[styles.line, { backgroundColor: color }]} />
      </View>
      <Text variant="row" color={colorName} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 30, alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: STROKE_WIDTH },
  line: { flex: 1, height: STROKE_WIDTH },
  label: { flex: 1 },
});
