// Square indexes (a1 = 0, b1 = 1, … h8 = 63) and the move geometry of an empty board.
import { BISHOP, EMPTY, KING, KNIGHT, QUEEN, ROOK } from './pieces.js';

export const SQUARE_COUNT = 64;
export const NO_SQUARE = -1;

/** Indexed by colour. */
export const PAWN_STEPS = [8, -8];
export const BACK_RANKS = [0, 7];
export const PAWN_START_RANKS = [1, 6];

export const getFile = (square) => square & 7;
export const getRank = (square) => square >> 3;
export const makeSquare = (file, rank) => (rank << 3) | file;
export const formatSquare = (square) => 'abcdefgh'[getFile(square)] + (getRank(square) + 1);

const listRotations = (fileStep, rankStep) => [
  [fileStep, rankStep],
  [-rankStep, fileStep],
  [-fileStep, -rankStep],
  [rankStep, -fileStep],
];
const ROOK_STEPS = listRotations(1, 0);
const BISHOP_STEPS = listRotations(1, 1);
const QUEEN_STEPS = [...ROOK_STEPS, ...BISHOP_STEPS];
const KNIGHT_STEPS = [...listRotations(1, 2), ...listRotations(2, 1)];

function buildRay(origin, [fileStep, rankStep], maxLength) {
  const ray = [];
  for (let distance = 1; distance <= maxLength; distance++) {
    const file = getFile(origin) + fileStep * distance;
    const rank = getRank(origin) + rankStep * distance;
    if (file < 0 || file > 7 || rank < 0 || rank > 7) break;
    ray.push(makeSquare(file, rank));
  }
  return ray;
}

function buildRayTable(steps, maxLength) {
  return Array.from({ length: SQUARE_COUNT }, (_, origin) =>
    steps.map((step) => buildRay(origin, step, maxLength)).filter((ray) => ray.length > 0),
  );
}

/** `PIECE_RAYS[type][square]` lists rays, nearest square first. Pawns have no entry. */
export const PIECE_RAYS = [];
PIECE_RAYS[KNIGHT] = buildRayTable(KNIGHT_STEPS, 1);
PIECE_RAYS[BISHOP] = buildRayTable(BISHOP_STEPS, 7);
PIECE_RAYS[ROOK] = buildRayTable(ROOK_STEPS, 7);
PIECE_RAYS[QUEEN] = buildRayTable(QUEEN_STEPS, 7);
PIECE_RAYS[KING] = buildRayTable(QUEEN_STEPS, 1);

/** `PAWN_ATTACKS[color][square]` lists the squares that a pawn of that colour attacks. */
export const PAWN_ATTACKS = [1, -1].map((forward) => {
  const steps = BISHOP_STEPS.filter(([, rankStep]) => rankStep === forward);
  return buildRayTable(steps, 1).map((rays) => rays.flat());
});

const getStepIndex = (type, origin, target) => (type << 12) | (origin << 6) | target;

function buildStepTable() {
  const steps = new Int8Array(getStepIndex(PIECE_RAYS.length, 0, 0));
  PIECE_RAYS.forEach((rayTable, type) => {
    rayTable.forEach((rays, origin) => {
      for (const ray of rays) {
        for (const target of ray) steps[getStepIndex(type, origin, target)] = ray[0] - origin;
      }
    });
  });
  return steps;
}

/** The index difference of one step towards the target, or 0 if the piece has no such move. */
const PIECE_STEPS = buildStepTable();

/** Tests whether a piece other than a pawn attacks `target` from `origin`, given the blockers. */
export function canReach(squares, type, origin, target) {
  const step = PIECE_STEPS[getStepIndex(type, origin, target)];
  if (step === 0) return false;
  for (let square = origin + step; square !== target; square += step) {
    if (squares[square] !== EMPTY) return false;
  }
  return true;
}
