import { createContext, use } from 'react';

export type Language = 'ko' | 'en';

export type Translations<Messages> = Record<Language, Messages>;

export const LanguageContext = createContext<Language>('en');

/** Declares one feature's text. The compiler requires the Korean messages to match the English ones. */
export function defineMessages<Messages>(translations: {
  en: Messages;
  ko: NoInfer<Messages>;
}): Translations<Messages> {
  return translations;
}

/** Returns the first supported language among the device's `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'ko' || code === 'en') ?? 'en';
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useMessages<Messages>(translations: Translations<Messages>): Messages {
  return translations[useLanguage()];
}
