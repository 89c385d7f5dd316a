// What Node and Chromium have, and so every test passes, but React Native 0.86's Hermes lacks.
const MISSING = 'Hermes, the JavaScript engine on phones, lacks this.';

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMException',
  'FinalizationRegistry',
  'Iterator',
  'navigator',
  'process',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'WebAssembly',
  'window',
];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const MISSING_METHODS = ['formatToParts', 'throwIfAborted', 'toSorted'];

const missingSyntax = [
  {
    selector:
      'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"], ' +
      'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
    message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
  },
  {
    selector:
      'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
    message: "React Native's AbortSignal has no reason.",
  },
  {
    selector:
      'Property[key.name="signDisplay"], Property[key.name="notation"][value.value="compact"]',
    message: 'Intl.NumberFormat ignores this option on iOS.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!=/(Text|Typography)$/] > ' +
      ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.value=type(string)])',
    message: 'On a phone, a string outside a Text element is an error.',
  },
];

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: MISSING })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MISSING })),
    ),
  ],
  'no-restricted-syntax': ['error', ...missingSyntax],
};
