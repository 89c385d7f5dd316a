import { createNativeClipboard } from '../../../frontend/src/services/native/clipboard.js';

test.each([
  ['copied text is returned as it is', '1. e4 e5', '1. e4 e5'],
  ['a copied image on Android has no text', 'null', ''],
])('%s', async (_title, libraryText, expectedText) => {
  const clipboard = createNativeClipboard({ getString: async () => libraryText });

  expect(await clipboard.readText()).toBe(expectedText);
});
