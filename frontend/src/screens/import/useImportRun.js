import { useEffect, useRef, useState } from 'react';
import { useLibrary } from '../../hooks/useLibrary.js';

/** Stores a preview. `progress` is null unless it is running; cancelling or leaving writes nothing. */
export function useImportRun(onFinished) {
  const library = useLibrary();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport(preview, target) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(null);
    setProgress(0);
    try {
      onFinished(
        await library.importGames(preview, { ...target, signal, onProgress: setProgress }),
      );
    } catch (importError) {
      if (!signal.aborted) setError(importError);
    } finally {
      setProgress(null);
    }
  }

  return { progress, error, startImport, cancelImport: () => controllerRef.current.abort() };
}
