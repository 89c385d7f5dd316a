// Reads the text of one move, without a board: SAN, long algebraic, UCI and figurines.
//   parseMoveText('Nbd7') → { kind: 'normal', piece: 'n', fromFile: 1, fromRank: -1, toFile: 3, … }
import { FILE_LETTERS } from './fen.js';

export const NULL_MOVE_UCI = '0000';
export const UCI_PATTERN = /^([a-h][1-8][a-h][1-8][qrbn]?|0000)$/;
export const UNSPECIFIED = -1;

const PIECE_TYPES = 'kqrbnp';
const FIGURINES = '♔♕♖♗♘♙♚♛♜♝♞♟';
const CYRILLIC_HOMOGLYPHS = { а: 'a', с: 'c', е: 'e', х: 'x', О: 'O', р: 'p', К: 'K', С: 'C' };

const NULL_MOVE_PATTERN = /^(--|Z0|0000|@@@@)$/;
const CASTLING_PATTERN = /^[Oo0]-?[Oo0](-?[Oo0])?$/;
const SHORT_CAPTURE_PATTERN = /^([a-h])[x:]?(?!\1)([a-h])(=?[^a-h\d:=])?:?$/;
const NORMAL_MOVE_PATTERN =
  /^([^a-hx\d:-]{1,2})?([a-h])?([1-8])?[x:-]?([a-h])([1-8])(?:[=/(]?([^\d:=)])\)?)?:?$/;

/** Maps piece letters to types. `letters` are in the order king, queen, rook, bishop, knight, pawn. */
function createAlphabet(...letterLists) {
  const figurines = Array.from(FIGURINES);
  return new Map(
    [figurines, ...letterLists.map((letters) => letters.split(' '))].flatMap((letters) =>
      letters.map((letter, index) => [letter, PIECE_TYPES[index % PIECE_TYPES.length]]),
    ),
  );
}

export const ENGLISH_ALPHABET = createAlphabet('K Q R B N', 'k q r b n');

// P is a knight in Dutch, so the reading of P as a pawn comes last.
export const FOREIGN_ALPHABETS = [
  'K D T L S', // German and the Nordic languages
  'R D T F C', // French
  'R D T A C', // Spanish and Italian
  'R D T B C', // Portuguese
  'Kp Ф Л C K', // Russian, after CYRILLIC_HOMOGLYPHS
  'K D T L P', // Dutch
  'K H W G S', // Polish
  'K D V S J', // Czech and Slovak
  'K V B F H', // Hungarian
  'K Q R B N P',
].map((letters) => createAlphabet(letters));

function normalizeMoveText(text) {
  return text
    .replace(/[\ufe0e\ufe0f+#†‡!?]|\s?e\.?p\.?|(?:ch|check|mate)$/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[×X]/, 'x')
    .replace(/[асехОрКС]/g, (letter) => CYRILLIC_HOMOGLYPHS[letter]);
}

function describeSpecialMove(kind) {
  return {
    kind,
    piece: 'k',
    fromFile: UNSPECIFIED,
    fromRank: UNSPECIFIED,
    toFile: UNSPECIFIED,
    toRank: UNSPECIFIED,
    promotion: null,
  };
}

/** Returns what `text` says about a move, or null if it is not a move in `alphabet`. */
export function parseMoveText(text, alphabet = ENGLISH_ALPHABET) {
  const plainText = normalizeMoveText(text);
  if (NULL_MOVE_PATTERN.test(plainText)) return describeSpecialMove('null');
  const castlingMatch = CASTLING_PATTERN.exec(plainText);
  if (castlingMatch) return describeSpecialMove(castlingMatch[1] ? 'queenside' : 'kingside');

  const match = NORMAL_MOVE_PATTERN.exec(plainText);
  if (!match) return null;
  const [, pieceLetter, fromFile, fromRank, toFile, toRank, promotionLetter] = match;
  if ([pieceLetter, promotionLetter].some((letter) => letter && !alphabet.has(letter))) return null;

  // Coordinates without a piece letter (g1f3) move whatever stands on the origin square.
  const impliedPiece = fromFile && fromRank ? null : 'p';
  return {
    kind: 'normal',
    piece: alphabet.get(pieceLetter) ?? impliedPiece,
    fromFile: fromFile ? FILE_LETTERS.indexOf(fromFile) : UNSPECIFIED,
    fromRank: fromRank ? Number(fromRank) - 1 : UNSPECIFIED,
    toFile: FILE_LETTERS.indexOf(toFile),
    toRank: Number(toRank) - 1,
    promotion: alphabet.get(promotionLetter) ?? null,
  };
}

/** Lists a pawn capture that names only its files, such as "dc", with each rank: dxc1 to dxc8. */
export function expandPawnCapture(text) {
  const [, fromFile, toFile, promotion = ''] =
    SHORT_CAPTURE_PATTERN.exec(normalizeMoveText(text)) ?? [];
  return fromFile
    ? Array.from('12345678', (rank) => `${fromFile}x${toFile}${rank}${promotion}`)
    : [];
}

/** Tells whether `text` has the shape of a move, whatever language its piece letter is in. */
export function isMoveLike(text) {
  const plainText = normalizeMoveText(text);
  return NORMAL_MOVE_PATTERN.test(plainText) || CASTLING_PATTERN.test(plainText);
}
