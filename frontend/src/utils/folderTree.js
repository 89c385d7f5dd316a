// Reads the tree in a flat list of folders, each `{ id, parentId, name }`. The top level is null.
import { groupByKey } from '@rookscout/core/groupByKey.js';

/** Returns a comparator of named items in which "Round 2" precedes "Round 10". */
export function createNameComparator(locale) {
  const collator = new Intl.Collator(locale, { numeric: true });
  return (left, right) => collator.compare(left.name, right.name);
}

/** Lists the folders from the top level down to `folderId`. */
export function getFolderPath(folders, folderId) {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...getFolderPath(folders, folder.parentId), folder] : [];
}

/** Lists `{ folder, depth, hasChildren }` depth first, descending where `isExpanded(folder)`. */
export function flattenFolderTree(folders, isExpanded) {
  const foldersByParentId = groupByKey(folders, (folder) => folder.parentId);
  const listBranch = (parentId, depth) =>
    (foldersByParentId.get(parentId) ?? []).flatMap((folder) => [
      { folder, depth, hasChildren: foldersByParentId.has(folder.id) },
      ...(isExpanded(folder) ? listBranch(folder.id, depth + 1) : []),
    ]);
  return listBranch(null, 0);
}
