import type { ReactElement } from 'react';

import { SummaryLine } from '@/components/ui/SummaryLine';
import { WeatherIcon } from '@/components/ui/WeatherIcon';
import type { PrecipitationTiming } from '@/domain/forecast/precipitationTiming';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/i18n/language';
import { formatPrecipitationTiming } from '@/i18n/sentences';

export function PrecipitationLine({ timing }: { timing: PrecipitationTiming }): ReactElement {
  const sentence = formatPrecipitationTiming(timing, useNow(), useLanguage());
  return (
    <SummaryLine
      icon={<WeatherIcon name={timing.type === 'snow' ? 'snowflake' : 'umbrella'} size={18} />}
      label={sentence}
    >
      {sentence}
    </SummaryLine>
  );
}
