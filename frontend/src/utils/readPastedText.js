import { isVariantAmbiguous, validateFen } from '@rookscout/core/chess/fenValidation.js';
import { createGame } from '@rookscout/core/chess/game.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';

const FEN_WRAPPING_PATTERN = /^\s*(FEN:?)?[\s"'`“”]*|[\s"'`“”]*$/gi;
// Several ranks at the start: a mistyped FEN, which must not be read as moves.
const FEN_START_PATTERN = /^(\w{1,9}\/){4}/;
const MAX_FEN_TEXT_LENGTH = 200;

/** Removes the quotes and the "FEN:" label that a copied FEN may come with. */
export function unwrapFen(text) {
  return text.trimStart().slice(0, MAX_FEN_TEXT_LENGTH).replace(FEN_WRAPPING_PATTERN, '');
}

function readFenText(text, chosenVariant) {
  const { fen, variant, problems } = validateFen(text, chosenVariant);
  if (fen === null) return { problem: { key: `fenProblems.${problems[0]}` } };
  if (!chosenVariant && isVariantAmbiguous(text)) return { needsVariant: true };
  return { game: createGame({ startFen: fen, variant }), hasMoreGames: false };
}

/**
 * Reads a FEN or a PGN as `{ game, hasMoreGames }`, or `{ problem: { key, text } }` to translate.
 * `{ needsVariant }` asks for another call with the FEN's `variant`.
 */
export function readPastedText(text, variant) {
  const fenText = unwrapFen(text);
  if (FEN_START_PATTERN.test(fenText)) return readFenText(fenText, variant);

  const [first, second] = readPgnGames(text);
  if (first?.game) return { game: first.game, hasMoreGames: second !== undefined };
  const { code = 'no_game', text: problemText } = first?.problem ?? {};
  return { problem: { key: `pgnProblems.${code}`, text: problemText } };
}
