import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { SummaryLine } from '@/components/ui/SummaryLine';
import { useServices } from '@/hooks/runtime';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { locationMessages } from '@/i18n/messages/location';
import { weatherMessages } from '@/i18n/messages/weather';
import { refreshLocation, useCurrentLocation } from '@/stores/currentLocation';

/** The current-location page while it has no area. */
export function LocationStatus(): ReactElement {
  const { location } = useServices();
  const status = useCurrentLocation((state) => state.positionStatus);
  const messages = useMessages(locationMessages);
  const addArea = { label: useMessages(weatherMessages).addArea, onPress: () => router.push('/search') };
  const retry = { label: useMessages(commonMessages).retry, onPress: () => refreshLocation(location) };

  if (status === 'locating' || status === 'located') {
    return (
      <StatusMessage
        icon={<Icon name="location-searching" size={STATUS_ICON_SIZE} />}
        title={messages.locating}
      />
    );
  }
  return (
    <StatusMessage
      icon={<Icon name={status === 'outside' ? 'public' : 'location-disabled'} size={STATUS_ICON_SIZE} />}
      title={messages[status]}
      hint={messages[`${status}Hint`]}
      action={status === 'outside' ? addArea : retry}
    />
  );
}

/** Says that the page shows an earlier position because a new one could not be found. */
export function LastKnownLocationLine(): ReactElement | null {
  const status = useCurrentLocation((state) => state.positionStatus);
  const messages = useMessages(locationMessages);
  if (status !== 'servicesOff' && status !== 'unavailable') return null;
  const sentence = `${messages[status]}. ${messages.lastKnown}`;
  return (
    <SummaryLine icon={<Icon name="location-disabled" size={18} />} label={sentence}>
      {sentence}
    </SummaryLine>
  );
}
