import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function NotFoundScreen(): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <ErrorScreen
      title={messages.notFound}
      action={{ label: messages.showWeather, onPress: () => router.dismissTo('/') }}
    />
  );
}
