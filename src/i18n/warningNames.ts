import type { AreaNames } from '@/domain/area';
import type { AreaPreliminaryWarning, AreaWarning } from '@/domain/warnings/areaWarnings';
import type { Warning, WarningLevel, ZoneGroup } from '@/domain/warnings/warningStatus';
import { getCityName } from '@/domain/warnings/zones';

import { formatDate } from './dates';
import type { Language } from './language';
import { adviceMessages } from './messages/warnings';

type Hazard = keyof typeof adviceMessages.en;

const ENGLISH_HAZARD_NAMES: Record<Hazard, string> = {
  강풍: 'Strong wind',
  건조: 'Dry air',
  대설: 'Heavy snow',
  열대야: 'Tropical night',
  지진해일: 'Tsunami',
  태풍: 'Typhoon',
  폭염: 'Heatwave',
  폭풍해일: 'Storm surge',
  풍랑: 'High seas',
  한파: 'Cold wave',
  호우: 'Heavy rain',
  황사: 'Yellow dust',
};

const ENGLISH_LEVEL_NAMES: Record<WarningLevel, string> = {
  advisory: 'advisory',
  warning: 'warning',
  emergency: 'emergency warning',
};

/** By a subzone's whole name, or by what follows the name of its city. */
const ENGLISH_SUBZONE_NAMES = new Map(
  Object.entries({
    동부: 'east',
    서부: 'west',
    남부: 'south',
    북부: 'north',
    중부: 'centre',
    동남부: 'south-east',
    동북부: 'north-east',
    서남부: 'south-west',
    서북부: 'north-west',
    중북부: 'centre and north',
    평지: 'lowlands',
    중산간: 'uplands',
    산간: 'mountains',
    산지: 'mountains',
    제주도산지: 'mountains',
    보령도서: 'islands',
    '보령(도서제외)': 'mainland',
    강화: 'except Udo',
    '연평도.우도': 'Udo',
    군산어청도: 'Eocheongdo',
    '군산옥도면(어청도 제외)': 'except Eocheongdo',
    완도여서도: 'Yeoseodo',
    '완도(여서도 제외)': 'except Yeoseodo',
  }),
);

const PERIOD_PATTERN = /^(\d\d)월 ?(\d\d)일.*\((\d\d)시 ?~ ?(\d\d)시\)$/;
/** A period has no year. A leap year makes every date valid. */
const PERIOD_YEAR = 2000;

function isKnownHazard(hazard: string): hazard is Hazard {
  return Object.keys(ENGLISH_HAZARD_NAMES).includes(hazard);
}

/** Returns null for a hazard that the app does not know. */
export function getAdvice(hazard: string, language: Language): string | null {
  return isKnownHazard(hazard) ? adviceMessages[language][hazard] : null;
}

/** `폭염주의보`, `Heatwave advisory`. An unknown hazard or level keeps KMA's text. */
export function formatWarningName({ name, hazard, level }: Warning, language: Language): string {
  if (language === 'ko' || level === null) return name;
  const hazardName = isKnownHazard(hazard) ? ENGLISH_HAZARD_NAMES[hazard] : hazard;
  return `${hazardName} ${ENGLISH_LEVEL_NAMES[level]}`;
}

/** `강릉산지`, `mountains`. An unknown zone keeps KMA's text. */
export function formatQualifiers(qualifiers: string[], area: AreaNames, language: Language): string {
  if (language === 'ko') return qualifiers.join('·');
  const cityPrefix = new RegExp(`^${getCityName(area.district) ?? ''}시?`);
  return qualifiers
    .map(
      (name) =>
        ENGLISH_SUBZONE_NAMES.get(name) ?? ENGLISH_SUBZONE_NAMES.get(name.replace(cityPrefix, '')) ?? name,
    )
    .join(', ');
}

function addQualifiers(name: string, qualifiers: string[], area: AreaNames, language: Language): string {
  if (qualifiers.length === 0) return name;
  const zones = formatQualifiers(qualifiers, area, language);
  return language === 'ko' ? `${zones} ${name}` : `${name} (${zones})`;
}

/** `강릉산지 대설주의보`, `Heavy snow advisory (mountains)`. */
export function formatAreaWarning(warning: AreaWarning, area: AreaNames, language: Language): string {
  return addQualifiers(formatWarningName(warning, language), warning.qualifiers, area, language);
}

/** `강풍 예비특보`, `Strong wind`. */
export function formatPreliminaryWarning(
  { hazard, qualifiers }: AreaPreliminaryWarning,
  area: AreaNames,
  language: Language,
): string {
  const name =
    language === 'en' && isKnownHazard(hazard) ? ENGLISH_HAZARD_NAMES[hazard] : `${hazard} 예비특보`;
  return addQualifiers(name, qualifiers, area, language);
}

/** `9월 26일 0~6시`, `26 Sep, 00:00–06:00`. Another form of `period` keeps KMA's text. */
export function formatPeriod(period: string, language: Language): string {
  const match = PERIOD_PATTERN.exec(period);
  if (!match) return period;
  const [, month, day, startHour, endHour] = match;
  const date = formatDate(`${PERIOD_YEAR}-${month}-${day}`, language);
  return language === 'ko'
    ? `${date} ${Number(startHour)}~${Number(endHour)}시`
    : `${date}, ${startHour}:00–${endHour}:00`;
}

/** Writes `zoneGroups` as KMA does: `서울, 경기도(수원, 성남 제외)`. */
export function formatZoneGroups(zoneGroups: ZoneGroup[]): string {
  return zoneGroups
    .map(({ regionName, zoneNames, isExclusion }) =>
      zoneNames.length === 0
        ? regionName
        : `${regionName}(${zoneNames.join(', ')}${isExclusion ? ' 제외' : ''})`,
    )
    .join(', ');
}
