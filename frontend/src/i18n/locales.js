/** The interface languages, each named in its own language. */
export const LOCALE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ru: 'Русский',
  zh: '中文',
  ar: 'العربية',
};

export const DEFAULT_LOCALE = 'en';

export function getLayoutDirection(locale) {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the first supported language among BCP 47 `languageTags`. */
export function findSupportedLocale(languageTags) {
  const languages = languageTags.map((tag) => tag.split('-')[0].toLowerCase());
  return languages.find((language) => language in LOCALE_NAMES) ?? DEFAULT_LOCALE;
}
