// Splits a pushed file into the texts of its games, without replaying any move.
import { isUtf8 } from 'node:buffer';
import { PgnTokenizer, TOKEN } from '@rookscout/core/chess/pgnTokenizer.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { ensureString } from 'ensure-string';
import { computeDigest } from '../../crypto.js';

const MAX_GAMES_PER_ROUND = 1000;
const MAX_PARTIAL_CHARACTER_BYTES = 3;
const PARTIAL_CHARACTER_PATTERN = /[\xc2-\xf4][\x80-\xbf]{0,2}$/;

export function assertRoundSize(gameCount) {
  if (gameCount > MAX_GAMES_PER_ROUND) {
    throw new AppError('payload_too_large', `A round holds at most ${MAX_GAMES_PER_ROUND} games`);
  }
}

// A file cut inside a UTF-8 character would be decoded as Windows-1252, garbling every name.
function trimPartialCharacter(bytes) {
  const tail = bytes.subarray(-MAX_PARTIAL_CHARACTER_BYTES).toString('latin1');
  const match = PARTIAL_CHARACTER_PATTERN.exec(tail);
  return match && !isUtf8(bytes) ? bytes.subarray(0, -match[0].length) : bytes;
}

function scanGame(tokenizer) {
  let lastType = TOKEN.GAME_END;
  for (let type = tokenizer.nextToken(); type !== TOKEN.GAME_END; type = tokenizer.nextToken()) {
    lastType = type;
  }
  const text = tokenizer.text.slice(tokenizer.gameStart, tokenizer.end).trimEnd();
  return { text, digest: computeDigest(text), lastType };
}

// Identical texts are one game, except that a match may repeat a draw move for move.
function numberRepeatedDraws(sections) {
  const countsByDigest = new Map();
  return sections.map((section) => {
    const count = countsByDigest.get(section.digest) ?? 0;
    countsByDigest.set(section.digest, count + 1);
    if (count === 0 || !section.text.endsWith('1/2-1/2')) return section;
    return { ...section, digest: computeDigest(`${section.digest}:${count}`) };
  });
}

// Only a file of pairings, whose games all lack movetext, may end without a result marker.
function endsWithCompleteGame(sections) {
  const [last, previous] = [sections.at(-1), sections.at(-2)];
  if (!last || last.lastType === TOKEN.RESULT) return true;
  return last.lastType === TOKEN.TAG && previous?.lastType === TOKEN.TAG;
}

/** Returns `{ text, digest }` for each complete game. `isTruncated` means that one was cut off. */
export function splitFeed(bytes) {
  const tokenizer = new PgnTokenizer(ensureString(trimPartialCharacter(bytes)));
  const sections = [];
  while (tokenizer.nextGame()) {
    sections.push(scanGame(tokenizer));
    assertRoundSize(sections.length);
  }
  const isTruncated = !endsWithCompleteGame(sections);
  return {
    sections: numberRepeatedDraws(isTruncated ? sections.slice(0, -1) : sections),
    isTruncated,
  };
}
