// Fuzz targets of the text parsers. A target's `check(input)` throws if the parser mishandles it.
import assert from 'node:assert/strict';
import { formatFenKey, parseBoard } from '@rookscout/core/board/boardFen.js';
import { START_FEN, toFenKey } from '@rookscout/core/chess/fen.js';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import { EngineLineSchema } from '@rookscout/core/contracts/engine.js';
import { parseInfoLine } from '@rookscout/core/engine/uciProtocol.js';
import { readImportedGames } from '@rookscout/core/masters/preparation/importedGames.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import fc from 'fast-check';
import { mutateText } from './mutations.js';

const PGNS = [
  '[Event "Club"]\n[White "Lee"]\n[Result "1-0"]\n\n' +
    '{Intro} 1. e4 $1 {[%clk 1:29:50] best} e5 (1... c5 {[%cal Gg1f3]} 2. Nf3) 2. Bc4 Nc6 1-0\n',
  '[White "Lee"]\n[Variant "Chess960"]\n[FEN "r3k3/1P6/8/3pP3/8/8/8/5K1R w Ha d6 0 2"]\n\n' +
    '2. exd6 Kd7 3. O-O Ke6 4. bxa8=Q *\n',
];
const PGN_FRAGMENTS = [...'{}()[]"\\;%*\n\r\0\u2028', '\n\n', '[%x ', ' -- ', '[1 "x"]', ' 0-0 '];
const FENS = [
  START_FEN,
  'r3k2r/1P6/8/3pP3/8/8/8/R3K2R w KQkq d6 0 2',
  '1r2kr2/8/8/8/8/8/8/1R2KRR1 b FBfb - 99 120',
];
const FEN_FRAGMENTS = [...'pPkKRrQ1368/ -wbAh_', '99999'];
const INFO_LINE = 'info depth 9 multipv 1 score cp 31 nodes 5000 nps 80000 pv e2e4 e7e5';
const INFO_FRAGMENTS = [' ', '\t', '-', '99999999999999999999', ' score mate 0', ' pv'];

const mutateAnyText = (texts, fragments) =>
  fc.oneof(...texts.map((text) => mutateText(text, fragments)));

const rewritePgn = (text) => Array.from(readPgnGames(text), ({ game }) => game && writePgn(game));

export const TEXT_TARGETS = [
  {
    name: 'PGN is written in a form that reads back the same',
    inputs: mutateAnyText(PGNS, PGN_FRAGMENTS),
    examples: [
      '[Site "A"][1 "x"] *',
      '{[%k { 2]} 1. e4 *',
      '1. e4 {a} () {b} e5 *',
      '1. e4 e5 (c5 {a} (d5) {b} d4) *',
      '1. e4 {[%c]\0\n\na} *',
    ],
    check(text) {
      const pgns = rewritePgn(text).filter(Boolean);
      assert.deepEqual(rewritePgn(pgns.join('')), pgns);
    },
  },
  {
    name: 'PGN that is packed can be unpacked',
    inputs: mutateAnyText(PGNS, PGN_FRAGMENTS),
    check(text) {
      for (const game of readImportedGames(text, ({ name }) => name === 'Lee')) {
        assert.doesNotThrow(() => unpackGame(game, game.labels));
      }
    },
  },
  {
    name: 'FEN is refused, or is canonical and playable on both boards',
    inputs: mutateAnyText(FENS, FEN_FRAGMENTS),
    check(text) {
      const { fen, variant } = validateFen(text);
      if (!fen) return;
      assert.equal(validateFen(fen, variant).fen, fen);
      const board = parseBoard(fen);
      if (board) assert.equal(formatFenKey(board), toFenKey(fen));
      for (const { uci } of listLegalMoves(fen, variant)) assert.ok(playUci(fen, uci, variant));
    },
  },
  {
    name: 'UCI info is ignored or fits the contract',
    inputs: mutateText(INFO_LINE, INFO_FRAGMENTS),
    check(line) {
      const info = parseInfoLine(line);
      if (info) EngineLineSchema.parse({ ...info.score, pv: info.pv });
    },
  },
];
