/**
 * The fields that merge one by one, each by the time of its own change. A game's PGN is not among
 * them, so moving or reviewing a game never conflicts with editing its moves.
 */
export const SYNCED_FIELDS = {
  folder: ['name', 'parentId', 'deleted'],
  file: ['name', 'folderId', 'repertoireColor', 'deleted'],
  game: ['fileId', 'sortKey', 'review'],
};
