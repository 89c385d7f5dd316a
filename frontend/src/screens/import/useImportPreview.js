import { useEffect, useState } from 'react';
import { useLibrary } from '../../hooks/useLibrary.js';

const TYPING_DELAY_MS = 250;

/** Reads `text` in the background. Returns `{ progress }`, then `{ preview }` or `{ error }`. */
export function useImportPreview(text) {
  const library = useLibrary();
  const [reading, setReading] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function publishState(state) {
      if (!signal.aborted) setReading({ text, ...state });
    }

    function readText() {
      library
        .previewImport(text, { signal, onProgress: (progress) => publishState({ progress }) })
        .then(
          (preview) => publishState({ preview }),
          (error) => publishState({ error }),
        );
    }

    const timer = setTimeout(readText, TYPING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [library, text]);

  return reading?.text === text ? reading : { progress: 0 };
}
