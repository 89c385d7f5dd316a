/** The browser's stand-ins for everything that createNativePlatform gives the app on a phone. */
import { createNavigationContainerRef } from '@react-navigation/native';
import { createTonePlayer } from '../../frontend/src/services/tonePlayer.js';
import { createLocalBilling } from '../billing/localBilling.js';
import { createBrowserBackButton } from './adapters/backButton.js';
import { createBrowserClipboard } from './adapters/clipboard.js';
import { createDatabaseOpener } from './adapters/database.js';
import { getBrowserDevice } from './adapters/device.js';
import { createBrowserDocumentPicker, createBrowserIncomingFiles } from './adapters/documents.js';
import { createBrowserEngineTransport } from './adapters/engineProcess.js';
import { createBrowserFileSystem } from './adapters/fileSystem.js';
import { createBrowserHaptics } from './adapters/haptics.js';
import { createBrowserIdentityProvider } from './adapters/identityProvider.js';
import { createBrowserKeepAwake } from './adapters/keepAwake.js';
import { createBrowserNetwork } from './adapters/network.js';
import Pager from './adapters/Pager.js';
import { createBrowserScreenReader } from './adapters/screenReader.js';
import { createBrowserShare } from './adapters/share.js';
import { createBrowserStorage } from './adapters/storage.js';
import { createBrowserUncaughtErrors } from './adapters/uncaughtErrors.js';

export function createBrowserPlatform({ apiUrl }) {
  const storage = createBrowserStorage();
  const navigationRef = createNavigationContainerRef();
  return {
    apiUrl,
    storage,
    openDatabase: createDatabaseOpener(),
    network: createBrowserNetwork(),
    localization: { getPreferredLanguages: () => [...navigator.languages] },
    device: getBrowserDevice(),
    startEngineProcess: createBrowserEngineTransport(),
    clipboard: createBrowserClipboard(),
    haptics: createBrowserHaptics(),
    tonePlayer: createTonePlayer(() => new AudioContext()),
    keepAwake: createBrowserKeepAwake(),
    documentPicker: createBrowserDocumentPicker(),
    incomingFiles: createBrowserIncomingFiles(),
    share: createBrowserShare(),
    fileSystem: createBrowserFileSystem(),
    Pager,
    navigationRef,
    backButton: createBrowserBackButton(navigationRef),
    screenReader: createBrowserScreenReader(),
    uncaughtErrors: createBrowserUncaughtErrors(),
    identityProvider: createBrowserIdentityProvider(),
    billing: createLocalBilling(storage),
  };
}
