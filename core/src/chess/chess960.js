// The standard numbering of Chess960 start positions, in which 518 is the classical array.

export const CHESS960_POSITION_COUNT = 960;

// The ten arrangements of the five squares that the bishops and the queen leave free.
const KNIGHT_ARRANGEMENTS = 'nnrkr nrnkr nrknr nrkrn rnnkr rnknr rnkrn rknnr rknrn rkrnn'.split(
  ' ',
);

function getBackRank(number) {
  const lightBishopIndex = (number % 4) * 2 + 1;
  const darkBishopIndex = (Math.floor(number / 4) % 4) * 2;
  const queenIndex = Math.floor(number / 16) % 6;

  const pieces = Array.from(KNIGHT_ARRANGEMENTS[Math.floor(number / 96)]);
  pieces.splice(queenIndex, 0, 'q');
  pieces.splice(Math.min(lightBishopIndex, darkBishopIndex), 0, 'b');
  pieces.splice(Math.max(lightBishopIndex, darkBishopIndex), 0, 'b');
  return pieces.join('');
}

export function getChess960Fen(number) {
  if (!Number.isInteger(number) || number < 0 || number >= CHESS960_POSITION_COUNT) {
    throw new RangeError(`Chess960 number must be an integer from 0 to 959, got ${number}`);
  }
  const backRank = getBackRank(number);
  return `${backRank}/pppppppp/8/8/8/8/PPPPPPPP/${backRank.toUpperCase()} w KQkq - 0 1`;
}

/** Returns the number of the start position with the pieces of `fen`, or null if there is none. */
export function findChess960Number(fen) {
  const match = /^([a-z]{8})\/p{8}\/8\/8\/8\/8\/P{8}\/([A-Z]{8})/.exec(fen);
  if (!match || match[2] !== match[1].toUpperCase()) return null;
  for (let number = 0; number < CHESS960_POSITION_COUNT; number++) {
    if (getBackRank(number) === match[1]) return number;
  }
  return null;
}
