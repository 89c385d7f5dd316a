// Writes rating lists in FIDE's fixed-width layouts.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadRatingLists } from '../../backend/src/lib/players/loadRatingLists.js';

const LEADING_COLUMNS = [
  ['ID Number', 15, 'id'],
  ['Name', 61, 'name'],
  ['Fed', 4, 'federation'],
  ['Sex', 4, 'sex'],
  ['Tit', 5, 'title'],
  ['WTit', 5, 'womensTitle'],
  ['OTit', 15],
  ['FOA', 4],
];
const RATING_COLUMNS = {
  separate: [
    ['SEP25', 6, 'rating'],
    ['Gms', 4],
    ['K', 3],
  ],
  combined: [
    ['SRtng', 6, 'rating'],
    ['SGm SK', 7],
    ['RRtng', 6, 'rapid'],
    ['RGm Rk', 7],
    ['BRtng', 6, 'blitz'],
    ['BGm BK', 7],
  ],
};

export function formatRatingList(players, layout = 'separate') {
  const columns = [
    ...LEADING_COLUMNS,
    ...RATING_COLUMNS[layout],
    ['B-day', 6, 'birthYear'],
    ['Flag', 4],
  ];
  const rows = players.map((player) => ({ federation: 'NOR', sex: 'M', rating: 2000, ...player }));
  const formatRow = (row) =>
    columns.map(([, width, field]) => String(row[field] ?? '').padEnd(width));
  const lines = [columns.map(([label, width]) => label.padEnd(width)), ...rows.map(formatRow)];
  return lines.map((cells) => `${cells.join('')}\r\n`).join('');
}

/** Runs `operation(filePath)` while a temporary file holds `content`. */
export async function withTemporaryFile(fileName, content, operation) {
  const directory = await mkdtemp(path.join(tmpdir(), 'players-'));
  await writeFile(path.join(directory, fileName), content);
  return operation(path.join(directory, fileName)).finally(() =>
    rm(directory, { recursive: true }),
  );
}

export function loadListText(db, content, fileName = 'standard_rating_list.txt') {
  return withTemporaryFile(fileName, content, (filePath) =>
    loadRatingLists(db, { filePaths: [filePath] }),
  );
}

export const loadPlayers = (db, players) => loadListText(db, formatRatingList(players));
