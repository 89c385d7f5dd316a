// A user's folders, files and games on this device, as screens use them. Every method is
// asynchronous and works offline; each edit is one transaction.
import { discardConflict, listConflicts, listRefusedEdits, mergeConflict } from './conflicts.js';
import {
  insertFile,
  insertFolder,
  listFiles,
  listFolders,
  updateFile,
  updateFolder,
} from './containers.js';
import {
  getGame,
  getGameVersion,
  getUsedBytes,
  listGameIds,
  listGames,
  listPlayerNames,
} from './gameQueries.js';
import { createGame, moveGames, saveGame, saveReview } from './gameWrites.js';
import { importGames, previewImport } from './imports.js';
import { searchPosition, searchPositionInGames, summarizePosition } from './positionQueries.js';
import { deleteItems, exportPgn, undoDeletion } from './selections.js';

export function createLibrary({ store, apiClient, getLimitBytes }) {
  const bindQuery =
    (query) =>
    (...args) =>
      query(store.database, ...args);
  const bindEdit =
    (operation) =>
    (...args) =>
      store.runEdit((edit) => operation(edit, ...args));

  return {
    listFolders: bindQuery(listFolders),
    listFiles: bindQuery(listFiles),
    createFolder: bindEdit(insertFolder),
    updateFolder: bindEdit(updateFolder),
    createFile: bindEdit(insertFile),
    updateFile: bindEdit(updateFile),
    deleteItems: bindEdit(deleteItems),
    undoDeletion: bindEdit(undoDeletion),

    listGames: bindQuery(listGames),
    listGameIds: bindQuery(listGameIds),
    listPlayerNames: bindQuery(listPlayerNames),
    getGame: bindQuery(getGame),
    getGameVersion: bindQuery(getGameVersion),
    createGame: bindEdit(createGame),
    saveGame: bindEdit(saveGame),
    saveReview: bindEdit(saveReview),
    moveGames: bindEdit(moveGames),

    previewImport,
    importGames: (preview, options) =>
      importGames({ store, apiClient, limitBytes: getLimitBytes() }, preview, options),
    exportPgn: bindQuery(exportPgn),
    getUsedBytes: bindQuery(getUsedBytes),

    searchPosition: bindQuery(searchPosition),
    searchPositionInGames: bindQuery(searchPositionInGames),
    summarizePosition: bindQuery(summarizePosition),

    listConflicts: bindQuery(listConflicts),
    mergeConflict: bindEdit(mergeConflict),
    discardConflict: bindEdit(discardConflict),
    listRefusedEdits: bindQuery(listRefusedEdits),
  };
}
