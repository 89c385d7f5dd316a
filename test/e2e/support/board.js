// Plays on the visible board as a finger would, and reads it as a screen reader does.
import { expect } from '@playwright/test';

const COLOR_NAMES = { w: 'white', b: 'black' };
const PIECE_NAMES = { p: 'pawn', n: 'knight', b: 'bishop', r: 'rook', q: 'queen', k: 'king' };

export function getSquare(page, square) {
  return page.getByTestId(`square-${square}`).filter({ visible: true }).last();
}

export function tapSquare(page, square) {
  return getSquare(page, square).click();
}

/** Plays UCI moves such as 'e2e4' and 'e7e8q', each by two taps. */
export async function playMoves(page, ucis) {
  for (const uci of ucis) {
    await tapSquare(page, uci.slice(0, 2));
    await tapSquare(page, uci.slice(2, 4));
    if (uci.length > 4) await page.getByTestId(`promotion-${uci[4]}`).click();
  }
}

/** Drags from the centre of the `source` locator to the centre of `target`. */
export function dragBetween(source, target) {
  return source.dragTo(target, { steps: 6, force: true });
}

export async function dragPiece(page, fromSquare, toSquare) {
  await getSquare(page, fromSquare).hover();
  await dragBetween(getSquare(page, fromSquare), getSquare(page, toSquare));
}

/** `piece` is a code such as 'wp', or null for an empty square. The app must be in English. */
export async function expectPiece(page, square, piece) {
  const locator = getSquare(page, square);
  if (piece === null) {
    await expect(locator).not.toHaveAttribute('aria-label', /white|black/);
  } else {
    const pieceName = `${COLOR_NAMES[piece[0]]} ${PIECE_NAMES[piece[1]]}`;
    await expect(locator).toHaveAttribute('aria-label', new RegExp(pieceName));
  }
}
