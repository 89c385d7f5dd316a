// Reads the changed games of a pushed file into plain JSON entries, which can wait out a delay.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getMainLine, getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { parseResult } from '@rookscout/core/chess/result.js';

const MAX_PLY_COUNT = 1200;
const MAX_TAG_LENGTH = 120;
const KEPT_TAG_NAMES = ['Date', 'Round', 'Board', 'TimeControl'];
const FORFEIT_RESULTS = { '1-0': '+:-', '0-1': '-:+', '*': '0-0' };
const FIDE_ID_PATTERN = /^0*([1-9]\d{0,8})$/;
const RATING_PATTERN = /^[1-3]?\d{3}$/;
const TITLE_PATTERN = /^[A-Z]{2,3}$/;

function readTag(headers, name) {
  const value = (headers[name] ?? '').slice(0, MAX_TAG_LENGTH).toWellFormed();
  const text = value
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return ['', '?', '-'].includes(text) ? null : text;
}

function readPlayer(headers, side) {
  const title = readTag(headers, `${side}Title`)?.toUpperCase();
  const rating = readTag(headers, `${side}Elo`);
  return {
    name: readTag(headers, side),
    fideId: FIDE_ID_PATTERN.exec(readTag(headers, `${side}FideId`))?.[1] ?? null,
    title: TITLE_PATTERN.test(title) ? title : null,
    rating: (RATING_PATTERN.test(rating) && Number(rating)) || null,
    team: readTag(headers, `${side}Team`),
  };
}

function toFeedGame(game, mainLine) {
  const { result, isForfeit } = parseResult(game.headers.Result);
  const tags = KEPT_TAG_NAMES.map((name) => [name, readTag(game.headers, name)]);
  const lastNode = mainLine.at(-1) ?? getNode(game, ROOT_NODE_ID);
  return {
    white: readPlayer(game.headers, 'White'),
    black: readPlayer(game.headers, 'Black'),
    headers: Object.fromEntries(tags.filter(([, value]) => value)),
    startFen: game.startFen,
    variant: game.variant,
    moves: mainLine.map(({ uci, clockSeconds }) => ({ uci, clockSeconds })),
    fen: lastNode.fen,
    result: isForfeit ? FORFEIT_RESULTS[result] : result,
    hasIllegalMove: splitFlaggedComment(lastNode.comment).unreadMoves !== null,
  };
}

function parseSection(text) {
  const { game, problem } = readPgnGame(text);
  if (!game) return { problem };
  const mainLine = getMainLine(game);
  if (mainLine.length > MAX_PLY_COUNT) {
    return { problem: { code: 'game_too_large', text: `over ${MAX_PLY_COUNT} plies` } };
  }
  const feedGame = toFeedGame(game, mainLine);
  if (!feedGame.white.name || !feedGame.black.name) {
    return { problem: { code: 'missing_player', text: 'the White or Black tag has no name' } };
  }
  return { game: feedGame, problem };
}

/**
 * Returns `{ entries, problems }`. An entry is `{ digest, game }`, without `game` if its digest is
 * in `knownDigests`. A game that cannot be used has a problem and no entry.
 */
export async function parseFeed({ sections, isTruncated }, knownDigests) {
  const entriesByDigest = new Map();
  const problems = [];
  for (const [index, { text, digest }] of sections.entries()) {
    if (knownDigests.has(digest)) {
      entriesByDigest.set(digest, { digest });
      continue;
    }
    const { game, problem } = parseSection(text);
    if (game) entriesByDigest.set(digest, { digest, game });
    if (problem) problems.push({ game: index + 1, reason: problem.code, text: problem.text });
    await yieldToEventLoop();
  }
  if (isTruncated) {
    const text = 'the file ends before the result marker of this game';
    problems.push({ game: sections.length + 1, reason: 'incomplete_game', text });
  }
  return { entries: [...entriesByDigest.values()], problems };
}
