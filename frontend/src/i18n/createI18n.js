// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { isolateLeftToRight } from '../utils/isolateLeftToRight.js';
import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import { getFormatters } from './formatters.js';
import fr from './fr.json';
import { DEFAULT_LOCALE } from './locales.js';
import ru from './ru.json';
import zh from './zh.json';

// With inline requires, a language's file is evaluated only when its function is called.
const TRANSLATION_LOADERS = {
  ar: () => ar,
  de: () => de,
  en: () => en,
  es: () => es,
  fr: () => fr,
  ru: () => ru,
  zh: () => zh,
};

const bundledTranslationBackend = {
  type: 'backend',
  read: (locale, namespace, callback) => callback(null, TRANSLATION_LOADERS[locale]()),
};

export async function createI18n(locale) {
  const i18n = createInstance().use(bundledTranslationBackend);
  await i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', (value, language) =>
    getFormatters(i18n, language).formatNumber(value),
  );
  // `{{move, ltr}}` keeps notation and scores in reading order inside an Arabic sentence.
  i18n.services.formatter.add('ltr', (value, language) =>
    i18n.dir(language) === 'rtl' ? isolateLeftToRight(value) : value,
  );
  return i18n;
}
