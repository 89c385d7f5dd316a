// What is to be imported: `{ kind: 'typed' | 'clipboard', text }` or
// `{ kind: 'file', name, bytes, encoding, text }`.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_IMPORT_BYTES } from '@rookscout/core/contracts/library.js';
import { ensureString } from 'ensure-string';

// A text field lays out all of its text, which stalls a phone well before an import's limit.
const MAX_EDITABLE_LENGTH = 20_000;

export function createTextSource(text) {
  return { kind: text.length > MAX_EDITABLE_LENGTH ? 'clipboard' : 'typed', text };
}

export function createFileSource({ name, bytes }, encoding) {
  return { kind: 'file', name, bytes, encoding, text: ensureString(bytes, { encoding }) };
}

export async function readFileSource({ name, sizeBytes, readBytes }) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError('import_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
  }
  return createFileSource({ name, bytes: await readBytes() });
}

export async function readClipboardSource(clipboard) {
  const text = await clipboard.readText();
  if (text.trim() === '') throw new AppError('clipboard_empty', 'The clipboard has no text');
  return createTextSource(text);
}
