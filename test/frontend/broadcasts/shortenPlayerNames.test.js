import { shortenPlayerNames } from '../../../frontend/src/utils/shortenPlayerNames.js';

test.each([
  [
    ['Berg, Magnus', 'Nowak, Anna'],
    ['Berg', 'Nowak'],
  ],
  [
    ['Berg, Magnus', 'Berg, Anna'],
    ['M. Berg', 'A. Berg'],
  ],
  [
    ['Berg, Magnus', 'Berg, Martin'],
    ['Mag. Berg', 'Mar. Berg'],
  ],
  [
    ['Wang, Yu', 'Wang, Yue'],
    ['Yu Wang', 'Yue Wang'],
  ],
  [
    ['Berg, Anna', 'Berg, Anna Lena'],
    ['Anna Berg', 'Anna L. Berg'],
  ],
  [
    ['Müller,J', 'Muller,K.'],
    ['J Müller', 'K. Muller'],
  ],
  [
    ['Tejas', 'Tejas, Ravi'],
    ['Tejas', 'R. Tejas'],
  ],
  [
    ['Berg, Magnus', 'Berg, Magnus'],
    ['Berg', 'Berg'],
  ],
])('%j are shortened to %j', (names, expectedNames) => {
  const shortNames = shortenPlayerNames(names);
  expect(names.map((name) => shortNames.get(name))).toEqual(expectedNames);
});
