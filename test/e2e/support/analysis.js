// Drives the analysis screen.
import { expect } from '@playwright/test';
import { chooseMenuItem, fillField, pressButton } from './controls.js';

export const getCurrentMove = (page) => page.getByTestId('current-move').filter({ visible: true });

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export const writeClipboard = (page, text) =>
  page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);

/** Opens a PGN or FEN from Home. */
export async function pasteAnalysis(page, text) {
  await pressButton(page, 'Paste PGN or FEN');
  await fillField(page, 'Game or position', text);
  await pressButton(page, 'Open on the board');
}

export async function chooseMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await chooseMenuItem(page, name);
}

export async function writeComment(page, text) {
  await pressButton(page, 'Annotate');
  await fillField(page, 'Comment', text);
  await pressButton(page, 'Done');
}

/** `label` is a move with its number, such as '2. Nf3'. */
export function expectCurrentMove(page, label) {
  return expect(getCurrentMove(page)).toHaveAttribute('aria-label', label);
}

/** Copies the open game's PGN, and returns its moves on one line. */
export async function copyMovetext(page) {
  await writeClipboard(page, '');
  await chooseMenuAction(page, 'Share or copy');
  await pressButton(page, 'Copy PGN');
  await expect.poll(() => readClipboard(page)).not.toBe('');
  const pgn = await readClipboard(page);
  return pgn.slice(pgn.indexOf('\n\n')).trim().replace(/\s+/g, ' ');
}
