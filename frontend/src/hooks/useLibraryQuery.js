import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { selectLibraryChangeCount } from '../store/librarySlice.js';
import { watchSelector } from '../store/watchSelector.js';
import { useLibrary } from './useLibrary.js';

/** Stands still while the screen is covered, so that a sync or an import renders only one screen. */
function useLibraryChangeCount() {
  const store = useStore();
  const [changeCount, setChangeCount] = useState(() => selectLibraryChangeCount(store.getState()));
  useFocusEffect(
    useCallback(() => {
      setChangeCount(selectLibraryChangeCount(store.getState()));
      return watchSelector(store, selectLibraryChangeCount, setChangeCount);
    }, [store]),
  );
  return changeCount;
}

/**
 * Runs the memoised `loadData(library)`, and again after every change to the library. The previous
 * `data` stays while the next loads, unless it is another account's.
 */
export function useLibraryQuery(loadData) {
  const library = useLibrary();
  const changeCount = useLibraryChangeCount();
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState({ sequence: 0 });
  const loadCountRef = useRef(0);

  useEffect(() => {
    loadCountRef.current += 1;
    const load = { library, loadData, sequence: loadCountRef.current };
    // A long sync changes the library faster than it can be read, so a superseded load still counts.
    const finishLoad = (outcome) =>
      setResult((previous) =>
        previous.sequence > load.sequence ? previous : { ...load, ...outcome },
      );
    Promise.resolve(library)
      .then(loadData)
      .then(
        (data) => finishLoad({ data }),
        (error) => finishLoad({ error }),
      );
  }, [library, loadData, changeCount, reloadCount]);

  const ownResult = result.library === library ? result : {};
  const { data, error } = ownResult;
  return { data, error, isLoading: ownResult.loadData !== loadData, reload };
}
