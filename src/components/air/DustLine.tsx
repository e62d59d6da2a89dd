import type { ReactElement } from 'react';

import { Placeholder } from '@/components/ui/Placeholder';
import { StaleContent } from '@/components/ui/StaleContent';
import { SummaryLine } from '@/components/ui/SummaryLine';
import { Text } from '@/components/ui/Text';
import { getGrade, getWorstGrade, PARTICULATES } from '@/domain/air/grades';
import { isReadingStale } from '@/domain/air/readings';
import type { Area } from '@/domain/area';
import { useNearestReading } from '@/hooks/useNearestReading';
import { useNow } from '@/hooks/useNow';
import { formatDistance, formatDustGrade, formatMeasuredAt } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { commonMessages } from '@/i18n/messages/common';
import { joinPhrases } from '@/i18n/phrases';

import { GradeDot } from './GradeDot';
import { openStation } from './navigation';

/** The line states the distance of a station that is further away than this. */
const DISTANT_STATION_KM = 20;

function DustLinePlaceholder(): ReactElement {
  return (
    <SummaryLine icon={<GradeDot grade={null} />} label={useMessages(commonMessages).loading}>
      <Placeholder width={170} height={13} />
    </SummaryLine>
  );
}

/** The Weather page's line with the PM10 and PM2.5 grades of the nearest working station to `area`. */
export function DustLine({ area }: { area: Area }): ReactElement | null {
  const { nearest, status } = useNearestReading(area);
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);
  if (!nearest) return status === 'loading' ? <DustLinePlaceholder /> : null;

  const { reading, distanceKm } = nearest;
  const measured = PARTICULATES.map((pollutant) => ({
    pollutant,
    grade: getGrade(pollutant, reading[pollutant]),
  })).filter(({ grade }) => grade !== null);
  const text = measured
    .map(({ pollutant, grade }) => formatDustGrade(pollutant, grade, language))
    .join(messages.separator);
  const isStale = isReadingStale(reading.measuredAt, now);
  const note = joinPhrases([
    distanceKm > DISTANT_STATION_KM ? formatDistance(distanceKm) : null,
    isStale && reading.measuredAt ? formatTime(reading.measuredAt, now, language) : null,
  ]);
  const label = joinPhrases([
    text,
    messages.stationTitle(formatAirName(reading.stationName, language)),
    formatDistance(distanceKm),
    formatMeasuredAt(reading.measuredAt, now, language),
  ]);

  return (
    <StaleContent isStale={isStale}>
      <SummaryLine
        icon={<GradeDot grade={getWorstGrade(measured.map(({ grade }) => grade))} />}
        label={label}
        onPress={() => openStation(reading.stationName)}
      >
        {text}
        {note ? (
          <Text variant="caption" color="secondaryText">
            {` (${note})`}
          </Text>
        ) : null}
      </SummaryLine>
    </StaleContent>
  );
}
