import { Readable } from 'node:stream';
import fc from 'fast-check';
import { readPuzzleRows } from '../../../backend/src/lib/puzzles/puzzleCsv.js';
import { createPuzzleRow } from '../../support/puzzleRows.js';

const PUZZLE = createPuzzleRow('00abc');
const HEADER = 'PuzzleId,FEN,Moves,Rating,RatingDeviation,Popularity,NbPlays,Themes,GameUrl';
const ROW = `00abc,${PUZZLE.previousFen},g8h8 a1a8,1500,80,95,100,mateIn1,`;

async function readRows(content) {
  const rows = [];
  const stream = Readable.from([Buffer.from(content)]);
  for await (const row of readPuzzleRows({ name: 'test.csv', stream })) rows.push(row);
  return rows;
}

test.each([
  ['no header', ROW],
  ['a header', `${HEADER}\n${ROW}\n`],
  ['a leading index column', `,${HEADER}\n0,${ROW}`],
  ['semicolons and CRLF', `${HEADER}\r\n${ROW}\r\n`.replaceAll(',', ';')],
  ['mixed line ends', `\r\n${HEADER}\n${ROW}\r`],
  ['a NUL character', ROW.replace('mateIn1', 'mateIn1\0')],
  ['empty rows', `\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['a UTF-8 byte order mark', `\ufeff${ROW}`],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\r\n${ROW}\r\n`, 'utf16le')],
])('a file with %s gives the same puzzle', async (description, content) => {
  expect(await readRows(content)).toMatchObject([{ puzzle: PUZZLE }]);
});

test.each([
  ['illegal move', ROW.replace('a1a8', 'a1h8')],
  ['invalid moves', ROW.replace(' a1a8', '')],
  ['invalid fen', ROW.replace('6k1', '8')],
  ['invalid rating', ROW.replace('1500', '')],
])('a row is reported as "%s"', async (problem, content) => {
  expect(await readRows(content)).toEqual([{ rowNumber: 1, problem }]);
});

test('castling written as king takes rook is stored as the king’s move', async () => {
  const [{ puzzle }] = await readRows('c,4k3/8/8/8/8/8/8/4K2R b K - 0 1,e8d8 e1h1,1500,80');
  expect(puzzle.moves).toBe('e8d8 e1g1');
});

test('text inserted anywhere in a row does not affect the next row', async () => {
  const insertedText = fc.string().filter((text) => !text.includes('"'));
  const property = fc.asyncProperty(fc.nat(ROW.length), insertedText, async (offset, text) => {
    const rows = await readRows(`${ROW.slice(0, offset)}${text}${ROW.slice(offset)}\n${ROW}`);
    expect(rows.at(-1)).toEqual({ rowNumber: 2, puzzle: PUZZLE });
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
