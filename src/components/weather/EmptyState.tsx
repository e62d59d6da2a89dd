import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LocationHint } from '@/components/areas/LocationHint';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { WeatherIcon } from '@/components/ui/WeatherIcon';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';

export function EmptyState(): ReactElement {
  const messages = useMessages(weatherMessages);
  return (
    <StatusMessage
      icon={<WeatherIcon name="cloudyDay" size={STATUS_ICON_SIZE} />}
      title={messages.emptyState}
      action={{ label: messages.addArea, onPress: () => router.push('/search') }}
    >
      <LocationHint />
    </StatusMessage>
  );
}
