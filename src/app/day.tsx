import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { DayHours } from '@/components/weather/DayHours';
import { NoHoursMessage } from '@/components/weather/NoHoursMessage';
import { parseKstDate } from '@/domain/time';
import { useArea } from '@/hooks/useArea';
import { formatAreaName } from '@/i18n/areaNames';
import { formatFullDate } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function DayScreen(): ReactElement {
  const { areaKey = '', date = '' } = useLocalSearchParams<{ areaKey?: string; date?: string }>();
  const area = useArea(areaKey);
  const language = useLanguage();
  const messages = useMessages(weatherMessages);

  if (!area || Number.isNaN(parseKstDate(date).getTime())) {
    return (
      <Screen>
        <Header title={messages.hoursTitle} />
        <NoHoursMessage />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header overline={formatAreaName(area, language)} title={formatFullDate(date, language)} />
      <DayHours area={area} date={date} />
    </Screen>
  );
}
