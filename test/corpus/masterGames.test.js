// The loader's fast path against the chess.js-based PGN reader, on real games.
import { text as readText } from 'node:stream/consumers';
import { formatUci, NO_MOVE } from '@rookscout/core/board/moves.js';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { PgnTokenizer } from '@rookscout/core/chess/pgnTokenizer.js';
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { readHeader } from '@rookscout/core/masters/gameHeader.js';
import { GameReplay } from '@rookscout/core/masters/GameReplay.js';
import { HeaderEncoder } from '@rookscout/core/masters/packing/HeaderEncoder.js';
import { packGame } from '@rookscout/core/masters/packing/packGame.js';
import { openInputStreams } from '../../backend/src/lib/files/inputStreams.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';

function packAndReplay(pgn) {
  const tokenizer = new PgnTokenizer(pgn);
  const writer = new ByteWriter();
  tokenizer.nextGame();
  const { problem } = packGame(writer, tokenizer, new HeaderEncoder());
  if (problem?.code === 'no_moves') return '';
  const isChess960 = readHeader(writer.toBytes()).variant === 'chess960';
  const replay = new GameReplay();
  const ucis = [];
  replay.start(writer.toBytes());
  for (let move = replay.readMove(); move !== NO_MOVE; move = replay.readMove()) {
    ucis.push(formatUci(move, isChess960));
    replay.board.play(move);
  }
  return ucis.join(' ');
}

describeWithCorpus('master games', () => {
  test('every 40th game and all set-up games are packed with the moves that the PGN reader finds', async () => {
    const { value: input } = await openInputStreams(
      resolveCorpusPath('games', 'twic-1277-1317.pgn.zst'),
      {},
    ).next();
    const pgns = (await readText(input.stream))
      .split(/(?=^\[Event )/m)
      .filter((pgn, index) => index % 40 === 0 || pgn.includes('[FEN '));
    expect(pgns.length).toBeGreaterThan(2800);
    for (const pgn of pgns) {
      expect(packAndReplay(pgn)).toBe(
        getMainLine(readPgnGame(pgn).game)
          .map(({ uci }) => uci)
          .join(' '),
      );
    }
  });
});
