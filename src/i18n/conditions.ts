import type { Condition } from '@/domain/condition';

import type { Language, Translations } from './language';

const conditionNames: Translations<Record<Condition, string>> = {
  en: {
    clear: 'Clear',
    mostlyCloudy: 'Mostly cloudy',
    overcast: 'Overcast',
    rain: 'Rain',
    rainAndSnow: 'Rain and snow',
    snow: 'Snow',
    shower: 'Showers',
    raindrops: 'Drizzle',
    raindropsAndFlurries: 'Drizzle and flurries',
    flurries: 'Flurries',
    precipitation: 'Precipitation',
  },
  ko: {
    clear: '맑음',
    mostlyCloudy: '구름많음',
    overcast: '흐림',
    rain: '비',
    rainAndSnow: '비/눈',
    snow: '눈',
    shower: '소나기',
    raindrops: '빗방울',
    raindropsAndFlurries: '빗방울눈날림',
    flurries: '눈날림',
    precipitation: '강수',
  },
};

export function formatCondition(condition: Condition, language: Language): string {
  return conditionNames[language][condition];
}
