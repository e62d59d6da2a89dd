import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '@/theme/tokens';

import { OptionLabel } from './OptionLabel';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
  variant?: TextVariant;
}

/** A centred row of text options with the current one underlined. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { values, labels, selectedValue, onSelect, variant } = props;
  return (
    <View role="tablist" style={styles.row}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          label={labels[value]}
          onPress={() => onSelect(value)}
          style={styles.option}
        >
          <OptionLabel variant={variant} isSelected={value === selectedValue}>
            {labels[value]}
          </OptionLabel>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: { alignItems: 'center', paddingHorizontal: spacing.md - 2, paddingVertical: spacing.xs },
});
