import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { WarningReport } from '@/components/warnings/WarningReport';
import { useArea } from '@/hooks/useArea';
import { formatAreaName } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { warningMessages } from '@/i18n/messages/warnings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function WarningsScreen(): ReactElement {
  const { areaKey = '' } = useLocalSearchParams<{ areaKey?: string }>();
  const area = useArea(areaKey);
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  const { showWeather } = useMessages(commonMessages);

  if (!area) {
    return (
      <ErrorScreen
        title={messages.unknownArea}
        action={{ label: showWeather, onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <Screen>
      <Header title={messages.title} overline={formatAreaName(area, language)} />
      <WarningReport area={area} />
    </Screen>
  );
}
