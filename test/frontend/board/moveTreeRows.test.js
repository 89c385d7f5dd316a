import { getMainLine, listNodes } from '@rookscout/core/chess/game.js';
import {
  addMove,
  annotateNode,
  deleteNode,
  promoteToMainLine,
  promoteVariation,
} from '@rookscout/core/chess/gameEdits.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import fc from 'fast-check';
import {
  createRowBuilder,
  findRowIndex,
  unfoldLineTo,
} from '../../../frontend/src/components/moveTree/moveTreeRows.js';
import { generateRepertoire } from '../../support/generateRepertoire.js';
import { parseGame } from '../../support/movetext.js';

const NESTED_PGN = '1. e4 (1. d4 d5 (1... Nf6 2. c4 (2. Bg5 Ne4 {sharp} 3. Bf4) 2... e6) 2. c4)';
const PHONE_LAYOUT = { listWidth: 390, fontScale: 1 };
const LONG_PGN = '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 4. Ba4 Nf6 5. O-O Be7';

const buildFreshRows = (game, foldOverrides = new Map()) =>
  createRowBuilder(PHONE_LAYOUT)(game, foldOverrides);

function formatRows(rows) {
  return rows.map(({ depth, nodes, text, fold }) => {
    const content = nodes ? nodes.map(({ san }) => san).join(' ') : `{${text}}`;
    return `${depth} ${content}${fold === 'folded' ? ' …' : ''}`;
  });
}

test('comments and variations follow the move that they belong to', () => {
  const game = parseGame('1. d4 d5 {solid} ({or} 1... Nf6 2. c4) (1... f5) 2. c4 e6');

  expect(formatRows(buildFreshRows(game))).toEqual([
    '0 d4 d5',
    '0 {solid}',
    '1 {or}',
    '1 Nf6 c4',
    '1 f5',
    '0 c4 e6',
  ]);
});

test('variations beyond two levels start folded', () => {
  expect(formatRows(buildFreshRows(parseGame(NESTED_PGN)))).toEqual([
    '0 e4',
    '1 d4 d5',
    '2 Nf6 c4',
    '3 Bg5 Ne4 …',
    '2 e6',
    '1 c4',
  ]);
});

test('a variation of more than 40 moves starts folded to its first moves', () => {
  const game = parseGame(`1. e4 (${'Nf3 Nf6 Ng1 Ng8 '.repeat(10)} d4)`);

  expect(formatRows(buildFreshRows(game))).toEqual(['0 e4', '1 Nf3 Nf6 Ng1 …']);
});

test('unfolding the line to a hidden move gives it a row', () => {
  const game = parseGame(NESTED_PGN);
  const hiddenNode = listNodes(game).find(({ san }) => san === 'Bf4');
  const rows = buildFreshRows(game, unfoldLineTo(game, hiddenNode.id, new Map()));

  expect(formatRows(rows)[findRowIndex(rows, hiddenNode)]).toBe('3 Bf4');
});

test('a line continues in a new row where the list is full', () => {
  expect(formatRows(buildFreshRows(parseGame(LONG_PGN)))).toEqual([
    '0 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6',
    '0 O-O Be7',
  ]);
});

test('larger text puts fewer moves in a row', () => {
  const buildRows = createRowBuilder({ ...PHONE_LAYOUT, fontScale: 2 });

  expect(formatRows(buildRows(parseGame(LONG_PGN), new Map()))[0]).toBe('0 e4 e5 Nf3 Nc6');
});

test('an edit keeps the row objects of the variations that it did not touch', () => {
  const game = parseGame('1. e4 (1. d4) 1... e5');
  const buildRows = createRowBuilder(PHONE_LAYOUT);
  const [, variationRow] = buildRows(game, new Map());
  const editedGame = annotateNode(game, getMainLine(game)[1].id, { comment: 'open' });

  expect(buildRows(editedGame, new Map())[1]).toBe(variationRow);
});

test('cached rows equal freshly built ones after any edits, undos and folds', () => {
  const initialGame = generateRepertoire(60, 6);
  const addFirstLegalMove = (game, { id, fen }) =>
    addMove(game, id, playUci(fen, listLegalMoves(fen)[0].uci)).game;
  const operations = [
    ({ game }, node) => ({ game: addFirstLegalMove(game, node) }),
    ({ game }, { id }) => ({ game: deleteNode(game, id) }),
    ({ game }, { id }) => ({ game: promoteVariation(game, id) }),
    ({ game }, { id }) => ({ game: promoteToMainLine(game, id) }),
    ({ game }, { id }) => ({ game: annotateNode(game, id, { comment: 'after' }) }),
    ({ game }, { id }) => ({ game: annotateNode(game, id, { commentBefore: 'before' }) }),
    ({ previousGame }) => ({ game: previousGame }),
    ({ folds }, { id }) => ({ folds: new Map(folds).set(id, !folds.get(id)) }),
  ];
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...operations), fc.nat()), {
    minLength: 10,
    maxLength: 20,
  });

  const property = fc.property(stepsArbitrary, (steps) => {
    const buildRows = createRowBuilder(PHONE_LAYOUT);
    let state = { game: initialGame, previousGame: initialGame, folds: new Map() };
    for (const [applyOperation, nodeChoice] of steps) {
      const nodes = listNodes(state.game);
      const node = nodes[nodeChoice % nodes.length];
      state = { ...state, previousGame: state.game, ...applyOperation(state, node) };
      const expectedRows = buildFreshRows(state.game, state.folds);
      expect(JSON.stringify(buildRows(state.game, state.folds))).toBe(JSON.stringify(expectedRows));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
