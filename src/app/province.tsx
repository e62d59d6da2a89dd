import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProvinceStations } from '@/components/air/ProvinceStations';
import { ReadingsGate } from '@/components/air/ReadingsGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function ProvinceScreen(): ReactElement {
  const province = String(useLocalSearchParams().name ?? '');
  const { tabs } = useMessages(commonMessages);
  return (
    <Screen>
      <Header title={formatAirName(province, useLanguage()) || tabs.air} />
      <ReadingsGate>
        {(readings) => <ProvinceStations province={province} readings={readings} />}
      </ReadingsGate>
    </Screen>
  );
}
