import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { spacing } from '@/theme/tokens';

/** The frame of every Settings screen: a header over a scrolling column. */
export function SettingsPage({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <ScrollView {...useScrollProps()}>
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg, paddingTop: spacing.md },
});
