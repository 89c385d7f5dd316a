import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ERROR_STATUSES } from '@rookscout/core/contracts/errors.js';
import { LOCALE_NAMES } from '../../../frontend/src/i18n/locales.js';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../../frontend/src', import.meta.url));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(locale) {
  const json = readFileSync(path.join(SOURCE_DIRECTORY, `i18n/${locale}.json`), 'utf8');
  return new Map(flattenTexts(JSON.parse(json)));
}

function listBaseKeys(texts) {
  return [...new Set([...texts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

const englishTexts = readTexts('en');
const englishKeys = listBaseKeys(englishTexts);

describe.each(Object.keys(LOCALE_NAMES))('the %s translation', (locale) => {
  const texts = readTexts(locale);

  test('has the same keys as English', () => {
    expect(listBaseKeys(texts)).toEqual(englishKeys);
  });

  test('has every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const missingKeys = englishKeys
      .filter((key) => englishTexts.has(`${key}_other`))
      .flatMap((key) => pluralCategories.map((category) => `${key}_${category}`))
      .filter((key) => !texts.has(key));
    expect(missingKeys).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const listPlaceholders = (text = '') => listMatches(text, /{{(\w+)/g).join();
    const differingKeys = englishKeys
      .map((key) => (englishTexts.has(key) ? key : `${key}_other`))
      .filter(
        (key) => listPlaceholders(texts.get(key)) !== listPlaceholders(englishTexts.get(key)),
      );
    expect(differingKeys).toEqual([]);
  });
});

describe('the source', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  test('uses no key that is missing from English', () => {
    const usedKeys = listMatches(source, /\bt\(\s*'([\w.]+)'/g);
    expect(usedKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
  });

  test('uses every key, as a literal or through a template prefix', () => {
    const literals = listMatches(source, /['"](\w+(?:\.\w+)+)['"]/g);
    const prefixes = listMatches(source, /`((?:\w+\.)+)\$\{/g);
    const unusedKeys = englishKeys.filter(
      (key) => !literals.includes(key) && !prefixes.some((prefix) => key.startsWith(prefix)),
    );
    expect(unusedKeys).toEqual([]);
  });
});

test('every server error code has a translation', () => {
  const codes = Object.keys(ERROR_STATUSES);
  expect(codes.filter((code) => !englishKeys.includes(`errors.${code}`))).toEqual([]);
});
