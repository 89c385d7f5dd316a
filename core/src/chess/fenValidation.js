// Checks positions that come from outside: the editor, pasted text, PGN headers and requests.
//   const { fen, variant, problems } = validateFen(text);
import { AppError } from '../contracts/errors.js';
import { findCastlingRooks, formatCastlingRights } from './castlingRights.js';
import { findChess960Number } from './chess960.js';
import { FILE_LETTERS, formatFen, getOppositeColor, getTurn, listPieces, parseFen } from './fen.js';
import { createPosition } from './position.js';
import { getCheckSquare } from './rules.js';

const PAWNS_PER_SIDE = 8;
const MAX_CHECKER_COUNT = 2;
const INITIAL_PIECE_COUNTS = { q: 1, r: 2, n: 2, lightBishop: 1, darkBishop: 1, p: 0 };
const EN_PASSANT_RANKS = {
  white: { origin: 7, target: 6, pawn: 5, pawnLetter: 'p' },
  black: { origin: 2, target: 3, pawn: 4, pawnLetter: 'P' },
};

function listPlacementProblems(pieces) {
  const entries = Object.entries(pieces);
  const problems = [];
  for (const [color, king] of [
    ['white', 'K'],
    ['black', 'k'],
  ]) {
    const kingCount = entries.filter(([, letter]) => letter === king).length;
    if (kingCount === 0) problems.push(`${color}_king_missing`);
    if (kingCount > 1) problems.push(`too_many_${color}_kings`);
  }
  if (entries.some(([square, letter]) => /^[pP]$/.test(letter) && /[18]/.test(square))) {
    problems.push('pawn_on_back_rank');
  }
  return problems;
}

function isOpponentInCheck(setup) {
  const fen = formatFen({ ...setup, turn: getOppositeColor(setup.turn), enPassant: null });
  return createPosition(fen).isCheck();
}

function hasChess960Rights(setup) {
  return findCastlingRooks(setup, 'chess960').length > findCastlingRooks(setup, 'standard').length;
}

// KQkq with a displaced king is more often a stale field than Chess960, so more evidence is needed.
function inferVariant(setup) {
  if (!hasChess960Rights(setup)) return 'standard';
  const isStartPosition = findChess960Number(formatFen(setup)) !== null;
  return isStartPosition || /[a-h]/i.test(setup.castling) ? 'chess960' : 'standard';
}

/** Tells whether the well-formed `fen` is read as standard chess, but has more rights in Chess960. */
export function isVariantAmbiguous(fen) {
  const setup = parseFen(fen);
  return hasChess960Rights(setup) && inferVariant(setup) === 'standard';
}

/** Returns `fen` for use without its game. If KQkq is ambiguous, the rooks' files replace it. */
export function formatStandaloneFen(fen) {
  if (!isVariantAmbiguous(fen)) return fen;
  const setup = parseFen(fen);
  const castling = findCastlingRooks(setup, 'chess960')
    .map(([file, rank]) => (rank === '1' ? file.toUpperCase() : file))
    .join('');
  return formatFen({ ...setup, castling });
}

/** Lists which of K, Q, k and q the placement of the kings and rooks allows. */
export function listCastlingRights({ pieces }, variant = 'standard') {
  const rookSquares = findCastlingRooks({ pieces, castling: 'KQkq' }, variant);
  return Array.from(formatCastlingRights(pieces, rookSquares));
}

/** Lists the squares on which the side to move could legally capture en passant. */
export function listEnPassantSquares(setup) {
  const { pieces, turn } = setup;
  if (listPlacementProblems(pieces).length > 0) return [];
  const { origin, target, pawn, pawnLetter } = EN_PASSANT_RANKS[turn];
  return Array.from(FILE_LETTERS)
    .filter((file) => pieces[file + pawn] === pawnLetter)
    .filter((file) => !pieces[file + origin] && !pieces[file + target])
    .map((file) => file + target)
    .filter((enPassant) =>
      createPosition(formatFen({ ...setup, enPassant })).canCaptureEnPassant(),
    );
}

/**
 * Returns the canonical `fen` of `text`, or null and the codes of the rules that it breaks.
 * Impossible castling rights and en passant squares are dropped. `variant` is inferred if omitted.
 */
export function validateFen(text, variant) {
  const setup = parseFen(text);
  const problems = setup ? listPlacementProblems(setup.pieces) : ['malformed'];
  if (problems.length === 0 && isOpponentInCheck(setup)) problems.push('opponent_in_check');
  if (problems.length > 0) return { fen: null, variant: variant ?? 'standard', problems };

  const resolvedVariant = variant ?? inferVariant(setup);
  const castling = formatCastlingRights(setup.pieces, findCastlingRooks(setup, resolvedVariant));
  const hasEnPassant = setup.enPassant && listEnPassantSquares(setup).includes(setup.enPassant);
  const fen = formatFen({ ...setup, castling, enPassant: hasEnPassant ? setup.enPassant : null });
  return { fen, variant: resolvedVariant, problems };
}

/** Returns the canonical FEN of a request's `text`, or throws invalid_request. */
export function requireValidFen(text) {
  const { fen, problems } = validateFen(text);
  if (!fen) throw new AppError('invalid_request', `fen: ${problems.join(', ')}`);
  return fen;
}

function getPieceKind({ square, type }) {
  if (type !== 'b') return type;
  return (FILE_LETTERS.indexOf(square[0]) + Number(square[1])) % 2 ? 'darkBishop' : 'lightBishop';
}

// Every pawn, and every piece beyond the initial set, accounts for one of the eight pawns.
function hasImpossibleMaterial(fen, color) {
  const kinds = listPieces(fen)
    .filter((piece) => piece.color === color)
    .map(getPieceKind);
  const requiredPawnCount = Object.entries(INITIAL_PIECE_COUNTS)
    .map(([kind, initialCount]) => kinds.filter((other) => other === kind).length - initialCount)
    .reduce((sum, surplus) => sum + Math.max(0, surplus), 0);
  return requiredPawnCount > PAWNS_PER_SIDE;
}

function countCheckers(fen) {
  const kingSquare = getCheckSquare(fen);
  if (!kingSquare) return 0;
  return createPosition(fen).attackers(kingSquare, getOppositeColor(getTurn(fen))[0]).length;
}

/** Returns why `fen` could crash an engine, which assumes a reachable position, or null. */
export function findEngineProblem(text) {
  const { fen, problems } = validateFen(text);
  if (!fen) return problems[0];
  if (hasImpossibleMaterial(fen, 'white') || hasImpossibleMaterial(fen, 'black')) {
    return 'impossible_material';
  }
  return countCheckers(fen) > MAX_CHECKER_COUNT ? 'impossible_check' : null;
}
