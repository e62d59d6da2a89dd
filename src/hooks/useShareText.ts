import type { Area } from '@/domain/area';
import { formatTemperature } from '@/domain/temperature';
import { formatAreaName } from '@/i18n/areaNames';
import { formatCondition } from '@/i18n/conditions';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { shareMessages } from '@/i18n/messages/share';
import { joinPhrases } from '@/i18n/phrases';

import { useCurrentWeather } from './useCurrentWeather';
import { useNow } from './useNow';

/** `Mapo-gu Seogyo-dong now 18°C, clear, rain chance 10%`, without the values that are unknown. */
export function useShareText(area: Area): string {
  const language = useLanguage();
  const messages = useMessages(shareMessages);
  const now = useNow();
  const { observation, isStale, condition, popPct, timeline } = useCurrentWeather(area);
  const { data } = observation;
  const temperature = data && data.tempC !== null ? `${formatTemperature(data.tempC)}C` : null;

  function describeWeather(): string {
    // The condition and the rain chance describe the present, so they do not go with a past temperature.
    if (isStale && data && temperature) {
      return messages.asOf(formatTime(data.observedAt, now, language), temperature);
    }
    const forecastDetails = [
      condition && formatCondition(condition, language).toLowerCase(),
      popPct !== null && messages.rainChance(popPct),
    ];
    const details = joinPhrases([temperature, ...(timeline.isStale ? [] : forecastDetails)]);
    return details ? messages.now(details) : messages.weather;
  }

  return `${formatAreaName(area, language)} ${describeWeather()}`;
}
