import { createInstance } from 'i18next';
import { getFormatters } from '../../../frontend/src/i18n/formatters.js';

test.each([
  ['en', 'GM · 2612'],
  ['ar', '\u200fGM · \u200f2612'],
])('details follow the direction of %s', (locale, expectedText) => {
  const { formatDetails } = getFormatters(createInstance(), locale);
  expect(formatDetails('GM', null, 2612)).toBe(expectedText);
});
