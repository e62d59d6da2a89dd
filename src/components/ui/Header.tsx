import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { navigateBack } from './navigateBack';

interface HeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** The back button by default. A tab passes its own button or null. */
  left?: ReactNode;
  right?: ReactNode;
  /** How many icon buttons `right` holds. */
  rightButtonCount?: number;
}

const MAX_HEADER_SCALE = 1.3;

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }): ReactElement {
  const messages = useMessages(commonMessages);
  return <IconButton icon="arrow-back-ios-new" size={22} label={messages.back} onPress={onPress} />;
}

/** A centred title between icon buttons. A long title first uses the spare width of the narrower side. */
export function Header(props: HeaderProps): ReactElement {
  const { title, overline, left = <BackButton />, right, rightButtonCount = 1 } = props;
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View
        accessible
        role="heading"
        aria-label={overline ? `${overline} ${title}` : title}
        style={styles.titles}
      >
        {overline ? (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="head"
            maxScale={MAX_HEADER_SCALE}
            style={styles.line}
          >
            {overline}
          </Text>
        ) : null}
        <Text variant="title" numberOfLines={1} maxScale={MAX_HEADER_SCALE} style={styles.line}>
          {title}
        </Text>
      </View>
      <View style={[styles.side, styles.rightSide, { minWidth: rightButtonCount * MIN_TOUCH_SIZE }]}>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.md },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  rightSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
  line: { textAlign: 'center' },
});
