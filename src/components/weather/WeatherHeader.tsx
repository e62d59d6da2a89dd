import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { useArea } from '@/hooks/useArea';
import { formatParentNames, getAreaNames } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { weatherMessages } from '@/i18n/messages/weather';

/** Names the selected page. `areaKey` is undefined when there is no page. */
export function WeatherHeader({ areaKey }: { areaKey: AreaKey | undefined }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(weatherMessages);
  const common = useMessages(commonMessages);
  const area = useArea(areaKey ?? CURRENT_LOCATION);
  const fallbackTitle = areaKey === undefined ? common.tabs.index : common.currentLocation;
  return (
    <Header
      overline={area ? `${formatParentNames(area, language)} ›` : undefined}
      title={area ? getAreaNames(area, language).neighbourhood : fallbackTitle}
      left={<IconButton icon="add" label={messages.addArea} onPress={() => router.push('/search')} />}
      rightButtonCount={2}
      right={
        <>
          {area && (
            <IconButton
              icon="ios-share"
              size={24}
              label={messages.share}
              onPress={() => router.push({ pathname: '/share', params: { areaKey } })}
            />
          )}
          <IconButton icon="settings" label={messages.settings} onPress={() => router.push('/settings')} />
        </>
      }
    />
  );
}
