import { memo, type ReactElement } from 'react';

import type { AirReading } from '@/domain/air/readings';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage } from '@/i18n/language';

import { ReadingSummary } from './ReadingSummary';
import { openStation } from './navigation';

/** A station's summary, which opens the station. */
export const StationRow = memo(function StationRow({
  reading,
  now,
}: {
  reading: AirReading;
  now: Date;
}): ReactElement {
  return (
    <ReadingSummary
      title={formatAirName(reading.stationName, useLanguage())}
      measurement={reading}
      now={now}
      onPress={() => openStation(reading.stationName)}
    />
  );
});
