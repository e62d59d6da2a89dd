import { memo, type ReactElement, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import type { AreaKey } from '@/domain/area';
import { useArea } from '@/hooks/useArea';
import { selectPage } from '@/stores/selectedPage';

import { AreaWeather } from './AreaWeather';
import { LocationStatus } from './LocationStatus';
import { PageIndicator } from './PageIndicator';

const WeatherPage = memo(function WeatherPage({ areaKey }: { areaKey: AreaKey }): ReactElement {
  const area = useArea(areaKey);
  return area ? <AreaWeather areaKey={areaKey} area={area} /> : <LocationStatus />;
});

interface WeatherPagerProps {
  /** The scroll offset follows neither a new list nor a new window width, so either needs a new `key`. */
  pageKeys: AreaKey[];
  selectedIndex: number;
}

/** Mounts only the selected page and its neighbours, so the other areas cost no render and no request. */
export function WeatherPager({ pageKeys, selectedIndex }: WeatherPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<AreaKey>>(null);
  const [initialIndex] = useState(selectedIndex);
  const [height, setHeight] = useState<number>();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    const areaKey = pageKeys[index];
    if (index === selectedIndex || areaKey === undefined) return;
    playSelectionHaptic();
    selectPage(areaKey);
  }

  function showPage(index: number): void {
    selectPage(pageKeys[index] ?? null);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <PageIndicator pageKeys={pageKeys} selectedIndex={selectedIndex} onSelect={showPage} />
      <FlatList
        ref={listRef}
        testID="weather-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={pageKeys}
        extraData={selectedIndex}
        keyExtractor={(areaKey) => areaKey}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== selectedIndex} style={{ width, height }}>
            {Math.abs(index - selectedIndex) <= 1 && <WeatherPage areaKey={item} />}
          </View>
        )}
      />
    </>
  );
}
