// A comment that opens on an unquoted line is matched whole, so a ">" in its text is kept.
const COMMENT_OR_QUOTED_LINE_PATTERN = /\{[^{}]*\}|^[ \t\ufeff]{0,9}>(?!=)[> \t]*(.*)/gm;
const QUOTED_LINE_PATTERN = /^[ \t\ufeff]{0,9}>/m;

/** Removes the ">" marks that mail programs and forums put before the lines that they quote. */
export function removeMailQuoting(text) {
  if (!text.includes('>') || !QUOTED_LINE_PATTERN.test(text)) return text;
  return text.replace(COMMENT_OR_QUOTED_LINE_PATTERN, (match, quotedText) => quotedText ?? match);
}
