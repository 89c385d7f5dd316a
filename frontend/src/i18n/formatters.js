// Numbers, sizes and dates in the interface language.
//   const { formatNumber, formatDate } = useFormatters();
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ru } from 'date-fns/locale/ru';
import { zhCN } from 'date-fns/locale/zh-CN';
import { useTranslation } from 'react-i18next';

const DATE_LOCALES = { en: enGB, de, es, fr, ru, zh: zhCN, ar };
const DATE_PATTERNS = { date: 'PP', dateTime: 'PPp' };
// The Chinese locale's 'PP' is the ISO form, 2026-03-14.
const CHINESE_DATE_PATTERNS = { date: 'PPP', dateTime: 'PPP HH:mm' };
const BYTE_UNITS = [
  { key: 'units.gigabytes', byteCount: 2 ** 30 },
  { key: 'units.megabytes', byteCount: 2 ** 20 },
  { key: 'units.kilobytes', byteCount: 2 ** 10 },
];

// Constructing an Intl formatter is slow on Hermes, so each locale's are built once.
const formattersByLocale = new Map();

function createFormatters(locale, translate) {
  // Latin digits in every language, to match ratings and move numbers. Hermes on iOS ignores
  // `-u-nu-latn`, and with Latin digits Arabic uses the same separators as English.
  const numberLocale = locale === 'ar' ? 'en' : locale;
  const decimalFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 1 });
  const ungroupedFormat = new Intl.NumberFormat(numberLocale, { useGrouping: false });
  const percentFormat = new Intl.NumberFormat(numberLocale, { style: 'percent' });
  const dateOptions = { locale: DATE_LOCALES[locale] };
  const patterns = locale === 'zh' ? CHINESE_DATE_PATTERNS : DATE_PATTERNS;

  function formatBytes(byteCount) {
    const unit = BYTE_UNITS.find((entry) => byteCount >= entry.byteCount) ?? BYTE_UNITS.at(-1);
    return translate(unit.key, { value: decimalFormat.format(byteCount / unit.byteCount) });
  }

  return {
    formatNumber: (value) => decimalFormat.format(value),
    formatUngroupedNumber: (value) => ungroupedFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatMoney: (cents, currency) =>
      new Intl.NumberFormat(numberLocale, { style: 'currency', currency }).format(cents / 100),
    formatBytes,
    formatDate: (date) => format(date, patterns.date, dateOptions),
    // The Chinese locale's own pattern writes midnight as 12:00.
    formatTime: (date) => format(date, 'HH:mm'),
    formatDateTime: (date) => format(date, patterns.dateTime, dateOptions),
    formatRelativeTime: (date) => formatDistanceToNow(date, { ...dateOptions, addSuffix: true }),
  };
}

export function getFormatters(i18n, locale) {
  if (!formattersByLocale.has(locale)) {
    formattersByLocale.set(locale, createFormatters(locale, i18n.getFixedT(locale)));
  }
  return formattersByLocale.get(locale);
}

export function useFormatters() {
  const { i18n } = useTranslation();
  return getFormatters(i18n, i18n.language);
}
