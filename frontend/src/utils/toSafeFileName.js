// At four bytes a character, this stays under the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Rookscout';
// Reserved by file systems, plus # and %, which change the meaning of a file:// URL.
const UNSAFE_CHARACTERS = /[\p{Cc}<>:"/\\|?*#%]+/gu;
const FILE_EXTENSION = /\.[a-z\d]{1,8}$/i;

/** Turns a name that a user typed into one that every file system accepts, keeping its extension. */
export function toSafeFileName(name) {
  const extension = name.match(FILE_EXTENSION)?.[0] ?? '';
  const baseName = name.slice(0, name.length - extension.length).replace(UNSAFE_CHARACTERS, '-');
  const shortBaseName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return (shortBaseName.replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_BASE_NAME) + extension;
}
