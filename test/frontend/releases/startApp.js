// The app's services and stored slices on Node, over the given storage and databases.
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createServices } from '../../../frontend/src/services/createServices.js';
import { chessClockSlice, startChessClock } from '../../../frontend/src/store/chessClockSlice.js';
import { settingsSlice, startSettings } from '../../../frontend/src/store/settingsSlice.js';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { createTestFileSystem } from '../../support/testFileSystem.js';
import { createTestNetwork } from '../../support/testNetwork.js';

export async function startApp({ apiUrl, storage, openDatabase }) {
  const services = createServices({
    apiUrl,
    storage,
    openDatabase,
    network: createTestNetwork(),
    fileSystem: createTestFileSystem(),
    localization: { getPreferredLanguages: () => ['en'] },
    device: { cpuCount: 2, memoryMb: 2048 },
    startEngineProcess: createScriptedEngine().startProcess,
  });
  const store = configureStore({ reducer: combineSlices(chessClockSlice, settingsSlice) });
  await startSettings(store, services);
  await startChessClock(store, services);
  await services.sessionStore.restoreSession();
  await services.offlineDatabase.start();
  return { ...services, store };
}
