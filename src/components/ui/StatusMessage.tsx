import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface StatusMessageProps {
  icon: ReactNode;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export const STATUS_ICON_SIZE = 64;

/** Fills a screen that is empty or has failed, and says what to do next. `children` go under the action. */
export function StatusMessage(props: PropsWithChildren<StatusMessageProps>): ReactElement {
  const { icon, title, hint, action, children } = props;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon}
      <View style={styles.texts}>
        <Text role="heading" variant="row" align="center">
          {title}
        </Text>
        {hint ? (
          <Text variant="secondary" color="secondaryText" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.margin,
    paddingBottom: 2 * spacing.section,
  },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
