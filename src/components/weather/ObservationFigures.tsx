import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MISSING_VALUE } from '@/domain/temperature';
import type { Observation } from '@/domain/weather';
import { useLanguage, useMessages } from '@/i18n/language';
import { formatPercent, formatWindDirection } from '@/i18n/measurements';
import { weatherMessages } from '@/i18n/messages/weather';

import { Figure, FigureRow } from './Figures';

/** Humidity, wind and the last hour's rain. Without `observation` the values are placeholders. */
export function ObservationFigures({ observation }: { observation: Observation | undefined }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(weatherMessages);
  const direction = observation ? formatWindDirection(observation, language) : null;
  return (
    <FigureRow>
      <Figure label={messages.humidity} value={observation ? formatPercent(observation.humidityPct) : null} />
      <Figure
        label={messages.wind(direction)}
        value={observation ? (observation.windMs?.toFixed(1) ?? MISSING_VALUE) : null}
        unit="m/s"
        icon={
          direction && (
            // The arrow points where the wind goes: down for a north wind.
            <View style={{ transform: [{ rotate: `${observation?.windDirDeg}deg` }] }}>
              <Icon name="south" size={14} />
            </View>
          )
        }
      />
      <Figure
        label={messages.hourlyRain}
        value={observation ? String(observation.rain1hMm ?? MISSING_VALUE) : null}
        unit="mm"
      />
    </FigureRow>
  );
}
