// What is to be imported: `{ kind: 'typed' | 'clipboard', content: string }` or
// `{ kind: 'file', name, content: Uint8Array, encoding }`.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_IMPORT_BYTES } from '@rookscout/core/contracts/library.js';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../hooks/useServices.js';

// A text field lays out all of its text, which stalls a phone well before an import's limit.
const MAX_EDITABLE_LENGTH = 20_000;

function createTextSource(text) {
  return { kind: text.length > MAX_EDITABLE_LENGTH ? 'clipboard' : 'typed', content: text };
}

async function readFileSource({ name, sizeBytes, readBytes }) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError('import_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
  }
  return { kind: 'file', name, content: await readBytes() };
}

/** Starts from the route's `text`, or from the file with `inboxFileId` that another app sent. */
export function useImportSource({ text = '', inboxFileId }) {
  const { clipboard, documentPicker, importInbox } = useServices();
  const [source, setSource] = useState(() => createTextSource(text));
  const [error, setError] = useState(null);

  function replaceSource(nextSource) {
    setError(null);
    setSource(nextSource);
  }

  const loadFile = useLatestCallback((file) => readFileSource(file).then(replaceSource, setError));

  useEffect(() => {
    if (inboxFileId) loadFile(importInbox.getFile(inboxFileId));
  }, [importInbox, inboxFileId, loadFile]);

  async function pasteClipboard() {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      throw new AppError('clipboard_empty', 'The clipboard has no text');
    }
    replaceSource(createTextSource(clipboardText));
  }

  return {
    source,
    error,
    setText: (nextText) => replaceSource(createTextSource(nextText)),
    setEncoding: (encoding) => replaceSource({ ...source, encoding }),
    pasteClipboard: () => pasteClipboard().catch(setError),
    pickFile: () => documentPicker.pickFile().then((file) => file && loadFile(file), setError),
  };
}
