// Square indexes (a1 = 0, b1 = 1, … h8 = 63) and the move geometry of an empty board.
import { BISHOP, KING, KNIGHT, QUEEN, ROOK } from './pieces.js';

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

const flattenRays = (rayTable) => rayTable.map((rays) => rays.flat());

export const ROOK_RAYS = buildRayTable(ROOK_STEPS, 7);
export const BISHOP_RAYS = buildRayTable(BISHOP_STEPS, 7);

/** `PIECE_RAYS[type][square]` lists rays, nearest square first. Pawns have no entry. */
export const PIECE_RAYS = [];
PIECE_RAYS[KNIGHT] = buildRayTable(KNIGHT_STEPS, 1);
PIECE_RAYS[BISHOP] = BISHOP_RAYS;
PIECE_RAYS[ROOK] = ROOK_RAYS;
PIECE_RAYS[QUEEN] = buildRayTable(QUEEN_STEPS, 7);
PIECE_RAYS[KING] = buildRayTable(QUEEN_STEPS, 1);

export const KNIGHT_TARGETS = flattenRays(PIECE_RAYS[KNIGHT]);
export const KING_TARGETS = flattenRays(PIECE_RAYS[KING]);

/** `PAWN_ATTACKS[color][square]` lists the squares that a pawn of that colour attacks. */
export const PAWN_ATTACKS = [1, -1].map((forward) => {
  const steps = BISHOP_STEPS.filter(([, rankStep]) => rankStep === forward);
  return flattenRays(buildRayTable(steps, 1));
});

function buildStepTable(rayTable) {
  const steps = new Int8Array(SQUARE_COUNT * SQUARE_COUNT);
  rayTable.forEach((rays, origin) => {
    for (const ray of rays) {
      for (const target of ray) steps[origin * SQUARE_COUNT + target] = ray[0] - origin;
    }
  });
  return steps;
}

/**
 * `PIECE_STEPS[type][origin * 64 + target]` is the index difference of one step from `origin`
 * towards `target`, or 0 if the piece cannot make that move.
 */
export const PIECE_STEPS = PIECE_RAYS.map(buildStepTable);
