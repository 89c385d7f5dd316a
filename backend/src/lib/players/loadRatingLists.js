// Loads FIDE's rating lists. Players that a list leaves out keep what earlier lists said of them.
import path from 'node:path';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { sql } from 'drizzle-orm';
import { ensureString } from 'ensure-string';
import { openInputStreams } from '../files/inputStreams.js';
import { indexMissingGameNames, relinkIdlessNames } from './linkNames.js';
import { lockPlayers, saveListedPlayers } from './playerWrites.js';
import { inferRatingType, isHeaderLine, parseHeader, parseRow } from './ratingListFormat.js';

const BATCH_BYTES = 4 * 1024 * 1024;
const MAX_UNREADABLE_LINES = 100;

const createListError = (listName, problem) =>
  new AppError('invalid_request', `${listName}: ${problem}`);

async function* readLineBatches({ name, stream }) {
  let chunks = [];
  let byteCount = 0;
  const splitLines = (bytes) => ensureString(bytes).split(/\r\n?|\n/);
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < BATCH_BYTES) continue;
    const bytes = Buffer.concat(chunks);
    const end = bytes.lastIndexOf(bytes.includes('\n') ? '\n' : '\r') + 1;
    if (end === 0) throw createListError(name, `a line is longer than ${BATCH_BYTES} bytes`);
    yield splitLines(bytes.subarray(0, end)).slice(0, -1);
    chunks = [bytes.subarray(end)];
    byteCount = 0;
  }
  yield splitLines(Buffer.concat(chunks));
}

function readLayout(headerLine, { name, ratingType }) {
  if (!headerLine) {
    throw createListError(
      name,
      'expected FIDE\'s TXT format, with the header "ID Number  Name  Fed"',
    );
  }
  const layout = parseHeader(headerLine, ratingType);
  if (Object.keys(layout.ratingLabels).length === 0) {
    throw createListError(
      name,
      'the time control is unknown; pass --type standard, rapid or blitz',
    );
  }
  return layout;
}

/** Returns the named players of `lines`, once each, and counts the lines in `report`. */
function readRecords(lines, layout, report) {
  const recordsById = new Map();
  for (const line of lines) {
    report.lineCount++;
    if (line.trim() === '' || isHeaderLine(line)) continue;
    const record = parseRow(line, layout);
    if (!record) report.unreadableLines.push(report.lineCount);
    else if (record.name) recordsById.set(record.id, record);
  }
  if (report.unreadableLines.length > MAX_UNREADABLE_LINES) {
    const problem = `over ${MAX_UNREADABLE_LINES} rows do not fit the header's columns`;
    throw createListError(
      report.name,
      `${problem}, the first on line ${report.unreadableLines[0]}`,
    );
  }
  return [...recordsById.values()];
}

async function loadList(db, { name, stream, ratingType }) {
  const report = { name, lineCount: 0, playerCount: 0, changedCount: 0, unreadableLines: [] };
  let layout = null;
  for await (const lines of readLineBatches({ name, stream })) {
    layout ??= readLayout(lines.find(isHeaderLine), { name, ratingType });
    const records = readRecords(lines, layout, report);
    const changedKeys = await saveListedPlayers(db, records, Object.keys(layout.ratingLabels));
    report.playerCount += records.length;
    report.changedCount += changedKeys.length;
  }
  return report;
}

/** Loads all of the files or none of them, and returns a report for each list. */
export async function loadRatingLists(db, { filePaths, ratingType, onBytesRead }) {
  const reports = [];
  await db.transaction(async (transaction) => {
    await lockPlayers(transaction);
    for (const filePath of filePaths) {
      for await (const list of openInputStreams(filePath, {
        entryPattern: /\.txt$/i,
        onBytesRead,
      })) {
        const namedType = inferRatingType(list.name) ?? inferRatingType(path.basename(filePath));
        reports.push(await loadList(transaction, { ...list, ratingType: namedType ?? ratingType }));
      }
    }
    await relinkIdlessNames(transaction);
    await indexMissingGameNames(transaction);
  });
  // Search relies on index-only scans, which need an up-to-date visibility map.
  await db.execute(sql`VACUUM (ANALYZE) players, player_name_keys`);
  return reports;
}
