// One import, from its source to its report. It lives outside the Import screen, so it can outlast it.
// `phase` is idle, reading, ready (with a `preview`), saving or finished (with a `report`).
import { nanoid } from '@reduxjs/toolkit';
import { createObservable } from '../createObservable.js';
import {
  createFileSource,
  createTextSource,
  readClipboardSource,
  readFileSource,
} from './importSources.js';

const TYPING_DELAY_MS = 250;
// Each published step redraws a screen.
const PROGRESS_STEP = 0.02;

export const isImportRunning = ({ phase }) => phase === 'reading' || phase === 'saving';

/** `initialTarget` is the `{ fileId, folderId }` that the form proposes. */
export function createImportJob({ libraries, clipboard, documentPicker }, initialTarget) {
  const { getState, updateState, subscribe } = createObservable({
    phase: 'idle',
    source: createTextSource(''),
  });
  let controller = new AbortController();

  /** Aborts the running phase, and returns the `{ signal, onProgress }` of the next. */
  function startPhase(state) {
    controller.abort();
    controller = new AbortController();
    updateState({ progress: 0, error: null, ...state });
    const onProgress = (progress) => {
      if (progress - getState().progress >= PROGRESS_STEP) updateState({ progress });
    };
    return { signal: controller.signal, onProgress };
  }

  async function previewSource(source) {
    const isBlank = source.kind === 'typed' && source.text.trim() === '';
    const options = startPhase({
      phase: isBlank ? 'idle' : 'reading',
      source,
      preview: null,
      submittedTarget: null,
    });
    if (isBlank) return;
    if (source.kind === 'typed') {
      await new Promise((resolve) => setTimeout(resolve, TYPING_DELAY_MS));
    }
    const outcome = await libraries
      .getLibrary()
      .previewImport(source.text, options)
      .then(
        (preview) => ({ phase: 'ready', preview }),
        (error) => ({ phase: 'idle', error }),
      );
    if (!options.signal.aborted) updateState(outcome);
  }

  async function savePreview(target) {
    const { phase, preview } = getState();
    if (phase !== 'ready') return;
    const options = startPhase({ phase: 'saving', submittedTarget: target });
    try {
      const report = await libraries.getLibrary().importGames(preview, { ...target, ...options });
      const { kind, name } = getState().source;
      updateState({ phase: 'finished', report, source: { kind, name }, preview: null });
    } catch (error) {
      updateState({ phase: 'ready', error: options.signal.aborted ? null : error });
    }
  }

  const publishError = (error) => updateState({ error });
  const setText = (text) => previewSource(createTextSource(text));
  const loadFile = (file) => readFileSource(file).then(previewSource, publishError);

  return {
    id: nanoid(),
    initialTarget,
    getState,
    subscribe,
    setText,
    loadFile,
    setEncoding: (encoding) => previewSource(createFileSource(getState().source, encoding)),
    pasteClipboard: () => readClipboardSource(clipboard).then(previewSource, publishError),
    pickFile: () => documentPicker.pickFile().then((file) => file && loadFile(file), publishError),
    savePreview,
    /** Saving returns to the preview, and reading to an empty form. */
    cancelPhase: () => (getState().phase === 'saving' ? controller.abort() : setText('')),
  };
}
