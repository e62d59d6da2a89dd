import * as v from 'valibot';

import { CURRENT_LOCATION } from './area';

export const TEMP_FONTS = ['system', 'rounded', 'thin', 'mono'] as const;
export const NEGATIVE_BADGE_MODES = ['hide', 'absolute'] as const;
export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;
export const LANGUAGE_SETTINGS = ['system', 'ko', 'en'] as const;
export const CLOUD_PRODUCTS = ['ir', 'vis', 'wv', 'radar'] as const;

/** Each field falls back to its default separately, so one invalid value resets nothing else. */
export const settingsSchema = v.object({
  tempFont: v.fallback(v.picklist(TEMP_FONTS), 'system'),
  badgeEnabled: v.fallback(v.boolean(), false),
  badgeSource: v.fallback(v.string(), CURRENT_LOCATION),
  negativeBadge: v.fallback(v.picklist(NEGATIVE_BADGE_MODES), 'hide'),
  theme: v.fallback(v.picklist(THEME_SETTINGS), 'dark'),
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'system'),
  cloudProduct: v.fallback(v.picklist(CLOUD_PRODUCTS), 'ir'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type TempFont = Settings['tempFont'];
export type CloudProduct = Settings['cloudProduct'];
