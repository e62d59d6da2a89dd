import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/weather/EmptyState';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { weatherMessages } from '@/i18n/messages/weather';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function WeatherScreen(): ReactElement {
  const messages = useMessages(weatherMessages);
  return (
    <Screen>
      <Header
        title={useMessages(commonMessages).tabs.index}
        left={<IconButton icon="add" label={messages.addArea} onPress={() => router.push('/search')} />}
        right={
          <IconButton icon="settings" label={messages.settings} onPress={() => router.push('/settings')} />
        }
      />
      <EmptyState />
    </Screen>
  );
}
