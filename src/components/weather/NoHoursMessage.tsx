import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { navigateBack } from '@/components/ui/navigateBack';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { weatherMessages } from '@/i18n/messages/weather';

export function NoHoursMessage(): ReactElement {
  return (
    <StatusMessage
      icon={<Icon name="schedule" size={STATUS_ICON_SIZE} />}
      title={useMessages(weatherMessages).noHours}
      action={{ label: useMessages(commonMessages).showWeather, onPress: navigateBack }}
    />
  );
}
