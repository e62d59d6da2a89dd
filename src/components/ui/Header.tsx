import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing, typeScale } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { navigateBack } from './navigateBack';

interface HeaderProps {
  title: string;
  /** A small line above the title, which can use the full width. */
  overline?: string;
  /** The back button by default. A tab passes its own button or null. */
  left?: ReactNode;
  right?: ReactNode;
  /** How many icon buttons `right` holds. */
  rightButtonCount?: number;
}

const MAX_HEADER_SCALE = 1.3;
/** The overline reaches this far into the buttons' padding. */
const OVERLINE_OVERLAP = 7;

function BackButton(): ReactElement {
  const messages = useMessages(commonMessages);
  return <IconButton icon="arrow-back-ios-new" size={22} label={messages.back} onPress={navigateBack} />;
}

/** A centred title between icon buttons. A long title first uses the spare width of the narrower side. */
export function Header(props: HeaderProps): ReactElement {
  const { title, overline, left = <BackButton />, right, rightButtonCount = 1 } = props;
  const overlineHeight = typeScale.caption.lineHeight * Math.min(useTheme().fontScale, MAX_HEADER_SCALE);
  const lineProps = {
    align: 'center',
    numberOfLines: 1,
    maxScale: MAX_HEADER_SCALE,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.7,
  } as const;
  return (
    <View style={styles.header}>
      <View style={[styles.buttons, styles.leftButtons]}>{left}</View>
      <View accessible role="heading" aria-label={joinPhrases([overline, title], ' ')} style={styles.titles}>
        <Text variant="caption" color="secondaryText" {...lineProps} style={{ height: overlineHeight }}>
          {overline}
        </Text>
        <View style={styles.titleRow}>
          <View style={styles.spacer} />
          <Text variant="title" {...lineProps} style={styles.title}>
            {title}
          </Text>
          <View style={[styles.spacer, { minWidth: rightButtonCount * MIN_TOUCH_SIZE }]} />
        </View>
      </View>
      <View style={[styles.buttons, styles.rightButtons]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.md, paddingTop: spacing.xs },
  // The titles lie over the buttons' row.
  titles: { pointerEvents: 'none' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    marginTop: -OVERLINE_OVERLAP,
  },
  title: { flexShrink: 1 },
  spacer: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  buttons: { position: 'absolute', bottom: 0, flexDirection: 'row' },
  leftButtons: { left: 0 },
  rightButtons: { right: 0 },
});
