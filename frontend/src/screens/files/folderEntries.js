// An entry is a folder or a file with its `kind`, as a row of the Files screen.

const SORT_COMPARATORS = {
  // The tree arrives sorted by name, and sorting is stable.
  name: () => 0,
  updated: (left, right) => right.updatedAt - left.updatedAt,
  gameCount: (left, right) => right.gameCount - left.gameCount,
};

export const ENTRY_SORTS = Object.keys(SORT_COMPARATORS);

/** Gives each folder the game count and latest change of all the files within it. */
function summarizeFolders({ folders, files }) {
  const entriesById = new Map(
    folders.map((folder) => [folder.id, { ...folder, kind: 'folder', gameCount: 0 }]),
  );
  for (const file of files) {
    for (
      let entry = entriesById.get(file.folderId);
      entry;
      entry = entriesById.get(entry.parentId)
    ) {
      entry.gameCount += file.gameCount;
      entry.updatedAt = Math.max(entry.updatedAt, file.updatedAt);
    }
  }
  return [...entriesById.values()];
}

/** Lists the folders, then the files, that are directly in `folderId`. */
export function listFolderEntries(tree, folderId, sort) {
  const folderEntries = summarizeFolders(tree).filter((entry) => entry.parentId === folderId);
  const fileEntries = tree.files
    .filter((file) => file.folderId === folderId)
    .map((file) => ({ ...file, kind: 'file' }));
  return [folderEntries, fileEntries].flatMap((entries) => entries.sort(SORT_COMPARATORS[sort]));
}

export function toLibraryItems(entries) {
  const listIds = (kind) => entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
  return { folderIds: listIds('folder'), fileIds: listIds('file') };
}
