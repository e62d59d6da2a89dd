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

/**
 * Adds a word joiner so that the short suffix of Sujeong-gu or 1-ga does not wrap alone. Use it for displayed text
 * only. A long name can still wrap before -do, -dong or -myeon, which large text needs.
 */
export function preventSuffixBreaks(text: string): string {
  return text.replace(/-(?=(?:si|gun?|ga)\b)/g, '-\u2060');
}
