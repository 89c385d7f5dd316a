import { createGame, getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { appendMove } from '@rookscout/core/chess/gameEdits.js';
import { playNullMove } from '@rookscout/core/chess/rules.js';
import { readStoredGame, toStoredGame } from '@rookscout/core/library/storedGame.js';

function buildNestedGame(depth) {
  let game = createGame();
  let nodeId = ROOT_NODE_ID;
  for (let level = 0; level < depth; level++) {
    const move = playNullMove(getNode(game, nodeId).fen);
    ({ game, nodeId } = appendMove(appendMove(game, nodeId, move).game, nodeId, move));
  }
  return game;
}

test('a game nested to the limit is stored and read back', () => {
  const { pgn } = toStoredGame(buildNestedGame(250));
  expect(toStoredGame(readStoredGame(pgn)).pgn).toBe(pgn);
});

test('a game that could not be read back is not stored', () => {
  expect(toStoredGame(buildNestedGame(251))).toBeNull();
});
