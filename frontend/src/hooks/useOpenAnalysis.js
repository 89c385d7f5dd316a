// Opens a game on the analysis board, as a new analysis that replaces no other.
//   openAnalysis({ pgn, positionFen });
//   openAnalysis({ sequence: { source: 'masters', ids, index } });
import { StackActions, useNavigation } from '@react-navigation/native';
import { createGame } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { createAnalysis } from '../store/analysisStorage.js';

function resolveGame({ game, pgn, fen, variant }) {
  if (game) return game;
  return pgn ? readPgnGame(pgn).game : createGame({ startFen: fen, variant });
}

/**
 * The game is `game`, `pgn`, `fen` with `variant`, or one of a `sequence` to swipe through; with
 * none it is a new game. It opens at `nodeId` or `positionFen`, seen from `orientation`. `panel`
 * opens that panel, and `startsEngine` switches the engine on. With `targetFileId`, the first edit
 * adds the game to that file.
 */
export function useOpenAnalysis() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useCallback(
    (options = {}) => {
      const { sequence, positionFen, orientation, panel, startsEngine } = options;
      const gameParams = sequence
        ? { sequence, positionFen, orientation }
        : { analysisId: dispatch(createAnalysis({ ...options, game: resolveGame(options) })) };
      const isNewGame = !(sequence || options.game || options.pgn || options.fen);
      navigation.dispatch(
        StackActions.push('Analysis', { ...gameParams, isNewGame, panel, startsEngine }),
      );
    },
    [navigation, dispatch],
  );
}
