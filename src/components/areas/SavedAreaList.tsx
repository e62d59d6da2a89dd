import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Credit } from '@/components/ui/Credit';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { playPressHaptic, playSelectionHaptic } from '@/components/ui/haptics';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useBadgeToggle } from '@/hooks/useBadgeToggle';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { MAX_SAVED_AREA_COUNT, moveSavedArea, type SavedArea } from '@/stores/savedAreas';
import { spacing } from '@/theme/tokens';

import { CurrentLocationRow } from './CurrentLocationRow';
import { SavedAreaRow } from './SavedAreaRow';

const renderRow: SortableGridRenderItem<SavedArea> = ({ item, index }) => (
  <SavedAreaRow savedArea={item} index={index} />
);

/** The rows span the whole width, so that a swipe reaches the edge of the screen. */
export function SavedAreaList({ savedAreas }: { savedAreas: SavedArea[] }): ReactElement {
  const messages = useMessages(areaMessages);
  const isBadgeOn = useBadgeToggle().isOn;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { contentContainerStyle, indicatorStyle } = useScrollProps();

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      indicatorStyle={indicatorStyle}
    >
      <CurrentLocationRow />
      <View style={styles.text}>
        <SectionTitle title={messages.savedAreas} note={`${savedAreas.length} / ${MAX_SAVED_AREA_COUNT}`} />
      </View>
      <Sortable.Grid
        data={savedAreas}
        renderItem={renderRow}
        customHandle
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1}
        activeItemShadowOpacity={0}
        onDragStart={() => playPressHaptic()}
        onOrderChange={() => playSelectionHaptic()}
        onDragEnd={({ fromIndex, toIndex }) => moveSavedArea(fromIndex, toIndex)}
      />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {isBadgeOn ? messages.manageHint : `${messages.manageHint}\n${messages.badgeOff}`}
      </Text>
      <View style={styles.credit}>
        <Credit agency="kma" />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  credit: { marginTop: 'auto', paddingTop: spacing.lg, marginHorizontal: spacing.margin },
  text: { marginTop: spacing.lg, marginHorizontal: spacing.margin },
});
