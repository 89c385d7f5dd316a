/**
 * Builds App's `platform` prop on a phone. This is the only file that imports the native
 * libraries: the adapters beside it take theirs as an argument, so that Jest can run them.
 */
import * as sqlite from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as picker from '@react-native-documents/picker';
import { createNavigationContainerRef } from '@react-navigation/native';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AccessibilityInfo, BackHandler, Linking, Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import fs from 'react-native-fs';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import PagerView from 'react-native-pager-view';
import Share from 'react-native-share';
import NativeStockfish from '../../../native/specs/NativeStockfish.js';
import { createNativeBackButton } from './backButton.js';
import { createNativeClipboard } from './clipboard.js';
import { createNativeDatabaseOpener } from './database.js';
import { createNativeDocumentPicker, createNativeIncomingFiles } from './documents.js';
import { createNativeEngineTransport } from './engineProcess.js';
import { createNativeFileSystem } from './fileSystem.js';
import { createNativeHaptics } from './haptics.js';
import { createNativeIdentityProvider } from './identityProvider.js';
import { createNativeNetwork } from './network.js';
import { createNativeScreenReader } from './screenReader.js';
import { createNativeShare } from './share.js';
import { createTemporaryFiles } from './temporaryFiles.js';
import { createNativeTonePlayer } from './tonePlayer.js';
import { createNativeUncaughtErrors } from './uncaughtErrors.js';

export function createNativePlatform({ apiUrl }) {
  if (!apiUrl) throw new Error('API_URL is not set: add it to frontend/.env and rebuild the app.');

  const temporaryFiles = createTemporaryFiles(fs);
  return {
    apiUrl,
    storage: createAsyncStorage('rookscout'),
    openDatabase: createNativeDatabaseOpener({ sqlite, fs }),
    network: createNativeNetwork({ netInfo: NetInfo, apiUrl }),
    localization: { getPreferredLanguages: () => getLocales().map((locale) => locale.languageTag) },
    startEngineProcess: createNativeEngineTransport(NativeStockfish),
    device: NativeStockfish.getDevice(),
    clipboard: createNativeClipboard(Clipboard),
    haptics: createNativeHaptics(HapticFeedback),
    // A function, so that Metro's inline requires load the library at the first tone.
    tonePlayer: createNativeTonePlayer(() => ({ AudioContext, AudioManager })),
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    documentPicker: createNativeDocumentPicker({ picker, fs, temporaryFiles }),
    incomingFiles: createNativeIncomingFiles({
      linking: Linking,
      isIos: Platform.OS === 'ios',
      fs,
      temporaryFiles,
    }),
    share: createNativeShare({ shareSheet: Share, fs, temporaryFiles }),
    fileSystem: createNativeFileSystem({ fs, temporaryFiles }),
    Pager: PagerView,
    navigationRef: createNavigationContainerRef(),
    backButton: createNativeBackButton(BackHandler),
    screenReader: createNativeScreenReader(AccessibilityInfo),
    uncaughtErrors: createNativeUncaughtErrors(globalThis.ErrorUtils),
    identityProvider: createNativeIdentityProvider({ authorize }),
    // There is no billing vendor: the app says that buying is unavailable.
    billing: null,
  };
}
