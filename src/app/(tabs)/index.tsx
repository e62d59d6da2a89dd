import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/weather/EmptyState';
import { WeatherHeader } from '@/components/weather/WeatherHeader';
import { WeatherPager } from '@/components/weather/WeatherPager';
import { usePageKeys } from '@/hooks/usePageKeys';
import { useSelectedPage } from '@/stores/selectedPage';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function WeatherScreen(): ReactElement {
  const { width } = useWindowDimensions();
  const pageKeys = usePageKeys();
  const selectedKey = useSelectedPage((state) => state.areaKey);
  const selectedIndex = Math.max(pageKeys.indexOf(selectedKey ?? ''), 0);
  return (
    <Screen>
      <WeatherHeader areaKey={pageKeys[selectedIndex]} />
      {pageKeys.length === 0 ? (
        <EmptyState />
      ) : (
        <WeatherPager key={`${width} ${pageKeys.join()}`} pageKeys={pageKeys} selectedIndex={selectedIndex} />
      )}
    </Screen>
  );
}
