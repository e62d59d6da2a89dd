import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useScrollProps } from '@/components/ui/useScrollProps';
import { useAirRefresh } from '@/hooks/useAirRefresh';
import { useTheme } from '@/theme/theme';

type AirScrollProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'indicatorStyle' | 'refreshControl'>;

/** `useScrollProps` with pull to refresh. */
export function useAirScrollProps(): AirScrollProps {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useAirRefresh();
  return {
    ...useScrollProps(),
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.text}
        colors={[colors.background]}
        progressBackgroundColor={colors.text}
      />
    ),
  };
}
