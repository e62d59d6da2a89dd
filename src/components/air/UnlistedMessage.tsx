import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';

/** Fills a screen whose province or station is not in the readings. */
export function UnlistedMessage({ title }: { title: string }): ReactElement {
  const messages = useMessages(airMessages);
  return (
    <StatusMessage
      icon={<Icon name="air" size={STATUS_ICON_SIZE} />}
      title={title}
      hint={messages.unknownHint}
      action={{ label: messages.showAir, onPress: () => router.dismissTo('/air') }}
    />
  );
}
