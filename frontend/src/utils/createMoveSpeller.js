// Puts the moves in a text into words. Speech synthesis reads "Nxf3+" letter by letter, and
// calls every figurine black.
//   createMoveSpeller(t)('12. Nxf3+') === '12. knight takes f3, check'
import { SAN_LETTERS, WORD_JOINER } from './formatNotation.js';

const SUFFIX_KEYS = { '+': 'spoken.check', '#': 'spoken.checkmate' };

/** `pieceSymbols` are what the text has in place of SAN_LETTERS. */
export function createMoveSpeller(t, pieceSymbols = SAN_LETTERS) {
  const piecePattern = pieceSymbols.join('|');
  const createWordPattern = (source) => new RegExp(`(?<!\\w)${source}([+#])?(?!\\w)`, 'g');
  const castlingPattern = createWordPattern(`O-${WORD_JOINER}?O(-${WORD_JOINER}?O)?`);
  const movePattern = createWordPattern(
    `(${piecePattern})?([a-h]?[1-8]?)(x)?([a-h][1-8])(?:=(${piecePattern}))?`,
  );

  const getPieceName = (symbol) => t(`spoken.pieces.${SAN_LETTERS[pieceSymbols.indexOf(symbol)]}`);
  const appendSuffix = (words, suffix) => (suffix ? `${words}, ${t(SUFFIX_KEYS[suffix])}` : words);

  function spellCastling(_match, longPart, suffix) {
    return appendSuffix(longPart ? t('spoken.longCastling') : t('spoken.shortCastling'), suffix);
  }

  function spellMove(_match, piece, origin, capture, target, promotion, suffix) {
    const words = [
      piece && getPieceName(piece),
      origin,
      capture && t('spoken.capture'),
      target,
      promotion && t('spoken.promotion', { piece: getPieceName(promotion) }),
    ];
    return appendSuffix(words.filter(Boolean).join(' '), suffix);
  }

  return (text) => text.replace(castlingPattern, spellCastling).replace(movePattern, spellMove);
}
