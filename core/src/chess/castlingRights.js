// Converts between a FEN's castling field and the squares of the rooks that may castle.
// Chess960 fields are read as X-FEN or Shredder-FEN, and written as X-FEN.
import { FILE_LETTERS } from './fen.js';

const SIDES = [
  { rank: '1', king: 'K', rook: 'R', formatLetter: (letter) => letter.toUpperCase() },
  { rank: '8', king: 'k', rook: 'r', formatLetter: (letter) => letter },
];

/** Lists each wing, in KQkq order, with the files of its rooks from the corner inwards. */
function listWings(pieces, variant) {
  return SIDES.flatMap((side) => {
    const files = Array.from(FILE_LETTERS);
    const kingFile = files.find((file) => pieces[file + side.rank] === side.king);
    if (!kingFile || (variant === 'standard' && kingFile !== 'e')) return [];

    const allowedFiles = variant === 'standard' ? ['a', 'h'] : files;
    const rookFiles = allowedFiles.filter((file) => pieces[file + side.rank] === side.rook);
    return [
      { side, letter: 'k', rookFiles: rookFiles.filter((file) => file > kingFile).reverse() },
      { side, letter: 'q', rookFiles: rookFiles.filter((file) => file < kingFile) },
    ];
  });
}

/** Returns the rook squares named by `castling`, without the rights that `pieces` rule out. */
export function findCastlingRooks({ pieces, castling }, variant) {
  return listWings(pieces, variant).flatMap(({ side, letter, rookFiles }) => {
    const isClaimed = (claim) => castling.includes(side.formatLetter(claim));
    const rookFile = isClaimed(letter) ? rookFiles[0] : rookFiles.find(isClaimed);
    return rookFile ? [rookFile + side.rank] : [];
  });
}

export function formatCastlingRights(pieces, rookSquares) {
  return listWings(pieces, 'chess960')
    .map(({ side, letter, rookFiles }) => {
      const rookFile = rookFiles.find((file) => rookSquares.includes(file + side.rank));
      if (!rookFile) return '';
      return side.formatLetter(rookFile === rookFiles[0] ? letter : rookFile);
    })
    .join('');
}
