import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadingsGate } from '@/components/air/ReadingsGate';
import { StationDetails } from '@/components/air/StationDetails';
import { UnlistedMessage } from '@/components/air/UnlistedMessage';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAirReadings } from '@/hooks/useAirReadings';
import { useNow } from '@/hooks/useNow';
import { formatMeasuredAt } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { commonMessages } from '@/i18n/messages/common';
import { joinPhrases } from '@/i18n/phrases';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function StationScreen(): ReactElement {
  const name = String(useLocalSearchParams().name ?? '');
  const reading = useAirReadings().data?.find(({ stationName }) => stationName === name);
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const { tabs } = useMessages(commonMessages);

  const title = formatAirName(name, language);
  // Over a romanised title, the Korean name replaces the province.
  const overlineParts = reading && [
    title === name ? reading.province : name,
    formatMeasuredAt(reading.measuredAt, now, language),
  ];
  return (
    <Screen>
      <Header title={title || tabs.air} overline={joinPhrases(overlineParts ?? [], ' · ')} />
      <ReadingsGate>
        {(readings) =>
          readings && !reading ? (
            <UnlistedMessage title={messages.unknownStation} />
          ) : (
            <StationDetails reading={reading} now={now} />
          )
        }
      </ReadingsGate>
    </Screen>
  );
}
