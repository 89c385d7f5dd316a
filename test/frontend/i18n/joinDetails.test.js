import { joinDetails } from '../../../frontend/src/utils/joinDetails.js';

test('a line without Arabic has no direction marks', () => {
  expect(joinDetails('GM', null, 2612)).toBe('GM · 2612');
});

test('a line with Arabic runs right to left, around isolated Latin parts', () => {
  expect(joinDetails('GM', '1–0', 'مصر')).toBe('\u200f\u2066GM\u2069 · \u20661–0\u2069 · مصر');
});
