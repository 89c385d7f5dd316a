// Stored folders, files and games as the API shows them.
import { getLatestFieldTime } from '@rookscout/core/library/librarySnapshot.js';

export function formatFolder(folder) {
  const { id, parentId, name, deleted } = folder;
  return { id, parentId, name, deleted, updatedAt: getLatestFieldTime(folder) };
}

export function formatFile(file) {
  const { id, folderId, name, repertoireColor, gameCount, sizeBytes, deleted } = file;
  const updatedAt = getLatestFieldTime(file);
  return { id, folderId, name, repertoireColor, gameCount, sizeBytes, deleted, updatedAt };
}

export function formatGame(game, { isPgnKnown }) {
  const { id, fileId, sortKey, conflictOf, deleted, revision, updatedAt } = game;
  return {
    id,
    fileId,
    sortKey,
    conflictOf,
    deleted,
    revision,
    updatedAt,
    pgn: isPgnKnown && !deleted ? undefined : game.pgn,
    review: JSON.parse(game.review),
    fieldsUpdatedAt: getLatestFieldTime(game),
  };
}
