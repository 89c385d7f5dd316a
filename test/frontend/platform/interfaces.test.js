// A screen that works on a stand-in must find the same interface on a phone.
import { readFileSync } from 'node:fs';
import { parseSync } from '@babel/core';
import { createBrowserClipboard } from '../../../dev/browser/adapters/clipboard.js';
import {
  createBrowserDocumentPicker,
  createBrowserIncomingFiles,
} from '../../../dev/browser/adapters/documents.js';
import { createBrowserFileSystem } from '../../../dev/browser/adapters/fileSystem.js';
import { createBrowserHaptics } from '../../../dev/browser/adapters/haptics.js';
import { createBrowserNetwork } from '../../../dev/browser/adapters/network.js';
import { createBrowserShare } from '../../../dev/browser/adapters/share.js';
import { createNativeClipboard } from '../../../frontend/src/services/native/clipboard.js';
import {
  createNativeDocumentPicker,
  createNativeIncomingFiles,
} from '../../../frontend/src/services/native/documents.js';
import { createNativeFileSystem } from '../../../frontend/src/services/native/fileSystem.js';
import { createNativeHaptics } from '../../../frontend/src/services/native/haptics.js';
import { createNativeNetwork } from '../../../frontend/src/services/native/network.js';
import { createNativeShare } from '../../../frontend/src/services/native/share.js';

/** Reads the source, since neither factory can be imported outside its own runtime. */
function readPlatformKeys(sourcePath) {
  const source = readFileSync(new URL(`../../../${sourcePath}`, import.meta.url), 'utf8');
  const factory = parseSync(source, { configFile: false }).program.body.at(-1).declaration;
  const returnedObject = factory.body.body.at(-1).argument;
  return returnedObject.properties.map(({ key }) => key.name).sort();
}

test('the phone and the browser give the app the same services', () => {
  expect(readPlatformKeys('frontend/src/services/native/createNativePlatform.js')).toEqual(
    readPlatformKeys('dev/browser/createBrowserPlatform.js'),
  );
});

test.each([
  ['clipboard', createNativeClipboard, createBrowserClipboard],
  ['documentPicker', createNativeDocumentPicker, createBrowserDocumentPicker],
  ['fileSystem', createNativeFileSystem, createBrowserFileSystem],
  ['haptics', createNativeHaptics, createBrowserHaptics],
  ['incomingFiles', createNativeIncomingFiles, createBrowserIncomingFiles],
  ['network', createNativeNetwork, createBrowserNetwork],
  ['share', createNativeShare, createBrowserShare],
])('%s has the same methods as its stand-in', (_name, createAdapter, createStandIn) => {
  const libraries = { netInfo: { configure: () => {} } };
  expect(Object.keys(createAdapter(libraries))).toEqual(Object.keys(createStandIn()));
});
