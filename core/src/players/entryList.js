// Reads an entry list or pairings as copied from a results page: tab- or space-separated rows in
// which names stand between ranks, titles, FIDE ids, federations, ratings and clubs.
import {
  BYE_PATTERN,
  CELL_SEPARATOR_PATTERN,
  findNameTokens,
  readEntry,
  splitTokens,
} from './entryFields.js';
import { isFederation } from './federations.js';

const PAIRING_RESULT_PATTERN = /(\s(?:[01½+-] ?[-–:] ?[01½+-]|1\/2 ?- ?1\/2|[-–—]|vs?\.?)\s)/;
const SPACED_HYPHEN = ' - ';
const INITIALS_PAIRING_PATTERN = /^[^,]+, ?[A-Z]\.?-[^,]+, ?[A-Z]\.?$/;
const FLAG_EMOJI_PATTERN = /\ud83c[\udde6-\uddff]/g;
// Three or more names of several words each: 'Magnus Berg, Anna Nowak, Tom Ashby'.
const NAME_SERIES_PATTERN = /^[^\s\d,]+( [^\s\d,]+)+(, [^\s\d,]+( [^\s\d,]+)+){2,}$/;
const NAME_HEADER_PATTERN =
  /^((player('s)?|full|family|last|first|given) )?(name|nome|naam|navn|namn|nazwisko|surname|players?|white|black|nachname|vorname|teilnehmer|spieler|weiß|schwarz|nombre|apellidos?|jugador|blancas|negras|nom|prénom|joueur|blancs|noirs|имя|фамилия|фио|игрок|участник|белые|черные|姓名|棋手|白方|黑方|الاسم|اللاعب)$/i;
const NAME_PART_HEADER_PATTERN =
  /^((first|given) name|vorname|prénom|apellidos?|фамилия|surname)$/i;
const OTHER_HEADER_PATTERN = /\b(rtg\w?|rating|elo|fed|fide\w*|club|result|title)\b|рейт/i;
// 'Round 3', or '3. Runde am 10.01.2027' with a date or time.
const ROUND_HEADING_PATTERN =
  /^((round|runde|ronde|ronda|тур|الجولة) \d+|\d+\. ?(runde|ronde|ronda|тур)|第\d+轮)(:?$|\D{1,12}\d+[/.:-]\d\d)/i;
// An empty line, a header cell on a line of its own, or the page's copyright notice.
const IGNORED_LINE_PATTERN =
  /^(|no\.|nr\.|rk\.|name|fide ?id|fed|rtg\w?|rating|elo|title|sex|typ|club(\/city)?)$|©/i;
const CSV_HEADER_PATTERN = /(^|,)"?name"?,|,"?name"?$/i;
const GROUPED_RATING_PATTERN = /(^|\t)([12])[.,\u00a0\u202f ](\d{3})(?=\t|$)/g;

const MAX_LINE_LENGTH = 500;

/** Returns `{ nameColumns, hasTabs, isSplitName }` for a header row, and null for any other line. */
function readHeader(line) {
  const cells = line.split(line.includes('\t') ? '\t' : /[\s,;|]+/).map((cell) => cell.trim());
  const nameColumns = cells.flatMap((cell, index) => (NAME_HEADER_PATTERN.test(cell) ? index : []));
  // Without tabs, 'White, John' is a player.
  const isPlayerRow = !line.includes('\t') && !OTHER_HEADER_PATTERN.test(line);
  if (nameColumns.length === 0 || isPlayerRow) return null;
  return {
    nameColumns,
    hasTabs: line.includes('\t'),
    isSplitName: cells.some((cell) => NAME_PART_HEADER_PATTERN.test(cell)),
  };
}

function readTableRow(line, { nameColumns, isSplitName }) {
  const cells = line.replaceAll(SPACED_HYPHEN, '-').split('\t');
  if (isSplitName) return readEntry(line, [nameColumns.map((column) => cells[column]).join(' ')]);
  // In pairings, the cells before the second name belong to the first player.
  return nameColumns.flatMap((column, index) => {
    const playerCells = cells.slice(index === 0 ? 0 : column, nameColumns[index + 1]);
    return readEntry(playerCells.join('\t'), cells.slice(column, column + 1));
  });
}

/** True for 'Berg, Anna - Lena' and 'Ruiz - Berg, Anna', as the rating list writes some names. */
function mayBeHyphenatedName(leftText, rightText) {
  const [leftName, rightName] = [
    leftText.split(CELL_SEPARATOR_PATTERN).at(-1),
    rightText.split(CELL_SEPARATOR_PATTERN)[0],
  ].map(findNameTokens);
  return (
    (leftName.length === 1) !== (rightName.length === 1) &&
    leftName.at(-1) === splitTokens(leftText).at(-1) &&
    rightName[0] === splitTokens(rightText)[0] &&
    !BYE_PATTERN.test(rightName.join(' '))
  );
}

/** 'Berg-Nowak' is one surname or a pairing. A pairing names both players alike. */
function readUnspacedRow(line) {
  const entries = readEntry(line);
  const pairing = line.split('-').flatMap((side) => readEntry(side));
  const [leftForm, rightForm] = pairing.map(({ name }) => name.replace(/[^ ,]/g, ''));
  if (pairing.length !== 2 || leftForm !== rightForm) return { entries };
  if (INITIALS_PAIRING_PATTERN.test(entries[0]?.name)) return { entries: pairing };
  return { entries, pairing, isPlayerOnTie: true };
}

const hasDetails = ({ fideId, federation, rating }) => Boolean(fideId || federation || rating);

/** Returns a row whose `entries` keep each possible hyphenated name whole. */
function readPlainRow(line) {
  const [firstSide, ...parts] = line.split(PAIRING_RESULT_PATTERN);
  if (parts.length === 0) return readUnspacedRow(line);
  const sides = [firstSide];
  let joinedSides = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [separator, text] = parts.slice(index, index + 2);
    if (separator === SPACED_HYPHEN && mayBeHyphenatedName(sides.at(-1), text)) {
      joinedSides = [sides.pop(), text];
      sides.push(joinedSides.join('-'));
    } else {
      sides.push(text);
    }
  }
  const entries = sides.slice(0, 2).flatMap((side) => readEntry(side));
  const pairing = joinedSides.flatMap((side) => readEntry(side));
  if (entries.length !== 1 || pairing.length !== 2) return { entries };
  // A pairing would give an id, federation or rating for both players.
  return { entries, pairing, isPlayerOnTie: hasDetails(entries[0]) };
}

/** Returns `{ entries, pairing }`. Only an ambiguous row has `pairing`, its reading as two players. */
function readRow(line, header) {
  // Below a table's header, a line without cells is the page's footer.
  if (header?.hasTabs) return { entries: line.includes('\t') ? readTableRow(line, header) : [] };
  if (NAME_SERIES_PATTERN.test(line.trim())) {
    return { entries: line.split(',').flatMap((name) => readEntry(name)) };
  }
  return readPlainRow(line);
}

/**
 * 'Berg, Magnus - Tejas' is a pairing and 'Nowak, Anna - Lena' one player, so an ambiguous row is
 * read like most other rows.
 */
function resolveEntries(rows) {
  const countRows = (entryCount) =>
    rows.filter(({ entries, pairing }) => !pairing && entries.length === entryCount).length;
  const [playerRowCount, pairingRowCount] = [countRows(1), countRows(2)];
  return rows.flatMap(({ entries, pairing, isPlayerOnTie }) => {
    if (!pairing) return entries;
    if (pairingRowCount === playerRowCount) return isPlayerOnTie ? entries : pairing;
    return pairingRowCount > playerRowCount ? pairing : entries;
  });
}

/** Writes every cell separator as a tab. Commas separate cells only below a CSV header. */
function normalizeLine(line, isCsv) {
  const text = line.slice(0, MAX_LINE_LENGTH).replace(FLAG_EMOJI_PATTERN, '');
  const cells = isCsv ? text.replace(/"([^"]*)"|,/g, (comma, quoted) => quoted ?? '\t') : text;
  return cells.replace(/[|;]/g, '\t').replace(GROUPED_RATING_PATTERN, '$1$2$3');
}

const isIgnoredLine = (line) => IGNORED_LINE_PATTERN.test(line) || ROUND_HEADING_PATTERN.test(line);

/** Some browsers copy a table with one cell on each line. This joins a name with the cells after it. */
function splitRows(text) {
  const lines = text.split(/\r\n?|\n/).filter((line) => !isIgnoredLine(line.trim()));
  const rows = [];
  for (const line of lines) {
    const isDetailCell = /^\d+$/.test(line.trim()) || isFederation(line.trim());
    rows.push(isDetailCell && rows.length > 0 ? `${rows.pop()}\t${line}` : line);
  }
  return rows;
}

/** Returns `[{ name, fideId, federation, rating }]`, with null for what a row does not give. */
export function parseEntryList(text) {
  let rows = [];
  let header = null;
  let isCsv = false;
  for (const wholeLine of splitRows(text)) {
    isCsv ||= CSV_HEADER_PATTERN.test(wholeLine);
    const line = normalizeLine(wholeLine, isCsv);
    const lineHeader = readHeader(line.replace(/"/g, ''));
    // The lines above the first header are the page's title.
    if (lineHeader && !header) rows = [];
    header = lineHeader ?? header;
    if (!lineHeader) rows.push(readRow(line, header));
  }
  const entriesByKey = new Map(resolveEntries(rows).map((entry) => [JSON.stringify(entry), entry]));
  return [...entriesByKey.values()];
}
