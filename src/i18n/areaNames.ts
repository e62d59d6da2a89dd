import type { Area, AreaNames } from '@/domain/area';
import { getEnglishNames } from '@/domain/catalogue';

import type { Language } from './language';

export function getAreaNames(area: Area, language: Language): AreaNames {
  return language === 'ko' ? area : getEnglishNames(area);
}

/** `서울특별시 › 마포구`. Sejong has no district. */
export function formatParentNames(area: Area, language: Language): string {
  const { province, district } = getAreaNames(area, language);
  return district ? `${province} › ${district}` : province;
}

/** `Mapo-gu Seogyo-dong`. The province takes the place of Sejong's missing district. */
export function formatAreaName(area: Area, language: Language): string {
  const { province, district, neighbourhood } = getAreaNames(area, language);
  return `${district || province} ${neighbourhood}`;
}
