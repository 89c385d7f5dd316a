// Shows SAN with figurines, or with the piece letters of a language.
//   formatNotation('1. Nf3', { notation: 'letters', locale: 'de' }) === '1. Sf3'

export const SAN_LETTERS = ['K', 'Q', 'R', 'B', 'N'];
const FIGURINES = ['♚', '♛', '♜', '♝', '♞'];
// Arabic keeps the English letters, because its own would reverse each move's reading order.
const LETTERS_BY_LOCALE = {
  de: ['K', 'D', 'T', 'L', 'S'],
  es: ['R', 'D', 'T', 'A', 'C'],
  fr: ['R', 'D', 'T', 'F', 'C'],
  ru: ['Кр', 'Ф', 'Л', 'С', 'К'],
  zh: ['王', '后', '车', '象', '马'],
};
const PIECE_LETTER_PATTERN = /\b[KQRBN](?=[a-h]?[1-8]?x?[a-h][1-8])|(?<=[18]=)[QRBN]/g;
const CASTLING_HYPHEN_PATTERN = /O-(?=O)/g;
// Forbids the line break that is otherwise allowed after a hyphen.
export const WORD_JOINER = '\u2060';

export function getPieceSymbols({ notation, locale }) {
  return notation === 'figurine' ? FIGURINES : (LETTERS_BY_LOCALE[locale] ?? SAN_LETTERS);
}

export function formatNotation(text, preferences) {
  const joinedText = text.replace(CASTLING_HYPHEN_PATTERN, `O-${WORD_JOINER}`);
  const symbols = getPieceSymbols(preferences);
  return joinedText.replace(PIECE_LETTER_PATTERN, (letter) => symbols[SAN_LETTERS.indexOf(letter)]);
}
