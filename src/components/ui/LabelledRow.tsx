import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface LabelledRowProps {
  /** The one sentence that a screen reader says for the whole row. */
  label: string;
  /** Makes the row a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function LabelledRow({
  label,
  onPress,
  ...viewProps
}: PropsWithChildren<LabelledRowProps>): ReactElement {
  return onPress ? (
    <Touchable label={label} onPress={onPress} {...viewProps} />
  ) : (
    <View accessible aria-label={label} {...viewProps} />
  );
}
