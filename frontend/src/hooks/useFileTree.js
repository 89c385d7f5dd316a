import { useCallback } from 'react';
import { useAppearance } from '../theme/AppearanceContext.js';
import { createNameComparator } from '../utils/folderTree.js';
import { useLibraryQuery } from './useLibraryQuery.js';

/** A library query whose data is `{ folders, files }`: all of them, sorted by name. */
export function useFileTree() {
  const { locale } = useAppearance();
  return useLibraryQuery(
    useCallback(
      async (library) => {
        const compareNames = createNameComparator(locale);
        const [folders, files] = await Promise.all([library.listFolders(), library.listFiles()]);
        return { folders: folders.sort(compareNames), files: files.sort(compareNames) };
      },
      [locale],
    ),
  );
}
