// Recognises the app's own texts in one language.
import { readFileSync } from 'node:fs';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/;
const RAW_VALUE_PATTERN = /\{\{|\bundefined\b|\bNaN\b|\[object /;

function flattenEntries(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function readTemplates(locale) {
  const url = new URL(`../../../frontend/src/i18n/${locale}.json`, import.meta.url);
  return new Map(flattenEntries(JSON.parse(readFileSync(url))));
}

function convertToPatternSource(template) {
  return template
    .split(PLACEHOLDER_PATTERN)
    .map((literal) => literal.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s'))
    .join('[^·]+');
}

export function loadTranslations(locale) {
  const templates = readTemplates(locale);
  const localTexts = new Set(templates.values());
  const englishTexts = new Set(readTemplates('en').values());
  // Also the name of the tour's file.
  englishTexts.delete('Games');
  const sources = [...localTexts]
    .filter((template) => /\p{L}/u.test(template.split(PLACEHOLDER_PATTERN).join('')))
    .map(convertToPatternSource);
  const interfaceTextPattern = new RegExp(`^(${sources.join('|')})$`);

  return {
    /** Matches a text that contains the translation of `key`, or with `isExact` equals it. */
    createPattern(key, { isExact = false } = {}) {
      const forms = [...templates].filter(([name]) => name === key || name.startsWith(`${key}_`));
      if (forms.length === 0) throw new Error(`Unknown translation key: ${key}`);
      const source = forms.map(([, template]) => convertToPatternSource(template)).join('|');
      return new RegExp(isExact ? `^(${source})$` : source);
    },

    isInterfaceText: (text) => interfaceTextPattern.test(text),

    isUntranslated: (text) =>
      templates.has(text) ||
      RAW_VALUE_PATTERN.test(text) ||
      (englishTexts.has(text) && !localTexts.has(text)),
  };
}
