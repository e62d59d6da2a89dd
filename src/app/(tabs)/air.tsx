import { type ReactElement, useState } from 'react';

import { AirList } from '@/components/air/AirList';
import { ReadingsGate } from '@/components/air/ReadingsGate';
import { StationMap } from '@/components/air/StationMap';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { commonMessages } from '@/i18n/messages/common';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

const VIEWS = ['list', 'map'] as const;

export default function AirScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  return (
    <Screen>
      <Header title={useMessages(commonMessages).tabs.air} left={null} />
      <SegmentedControl
        values={VIEWS}
        labels={useMessages(airMessages).views}
        selectedValue={view}
        onSelect={setView}
      />
      <ReadingsGate>
        {(readings) =>
          view === 'list' ? <AirList readings={readings} /> : <StationMap readings={readings} />
        }
      </ReadingsGate>
    </Screen>
  );
}
