import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

type ScrollProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'indicatorStyle'>;

/** The props of a screen's vertical ScrollView or FlatList: the side margins, and room for the home indicator. */
export function useScrollProps(): ScrollProps {
  const { colorScheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.margin,
      paddingBottom: bottom + spacing.lg,
    },
    indicatorStyle: colorScheme === 'dark' ? 'white' : 'black',
  };
}
