import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

type ScrollProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'indicatorStyle' | 'refreshControl'>;

/**
 * The props of a screen's vertical ScrollView or FlatList: the side margins, and room for the home indicator.
 * With `refresh`, pulling down calls it and shows a spinner until it resolves.
 */
export function useScrollProps(refresh?: () => Promise<void>): ScrollProps {
  const { colorScheme, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.margin,
      paddingBottom: bottom + spacing.lg,
    },
    indicatorStyle: colorScheme === 'dark' ? 'white' : 'black',
    refreshControl: refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.text}
        colors={[colors.background]}
        progressBackgroundColor={colors.text}
      />
    ),
  };
}
