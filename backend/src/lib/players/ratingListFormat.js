// FIDE's fixed-width rating lists. Columns are located by the header, which is that of a list for
// one time control (`… FOA SEP25 Gms K B-day`) or of the combined one (`… SRtng … RRtng … BRtng …`).
import { isFideId, TITLES } from '@rookscout/core/players/player.js';

export const RATING_TYPES = ['standard', 'rapid', 'blitz'];

const COMBINED_RATING_LABELS = { standard: 'srtng', rapid: 'rrtng', blitz: 'brtng' };
const HEADER_PATTERN = /^\s*ID[ _]Number +Name +Fed /i;
const MONTH_LABEL_PATTERN = /^[a-z]{3}\d\d$/;
const FEDERATION_AND_SEX_PATTERN = /[A-Z]{3} [MF] /g;
/** A name that was padded by bytes instead of characters moves the later columns left. */
const MAX_COLUMN_SHIFT = 12;
const MAX_RATING = 3500;

export const isHeaderLine = (line) => HEADER_PATTERN.test(line);

/** Finds the time control in a name such as `rapid_rating_list.txt`. */
export function inferRatingType(fileName) {
  return RATING_TYPES.find((ratingType) => fileName.toLowerCase().includes(ratingType));
}

/**
 * Returns `{ columns, ratingLabels }`; the latter maps each rating type of the list to its column.
 * It is empty if the header does not name the type and `ratingType` is undefined.
 */
export function parseHeader(line, ratingType) {
  const labels = [...line.toLowerCase().matchAll(/id[ _]number|\S+/g)];
  const columns = new Map(
    labels.map((label, index) => [
      index === 0 ? 'id' : label[0],
      [label.index, labels[index + 1]?.index],
    ]),
  );
  if (columns.has(COMBINED_RATING_LABELS.standard)) {
    return { columns, ratingLabels: COMBINED_RATING_LABELS };
  }
  const monthLabel = [...columns.keys()].find((label) => MONTH_LABEL_PATTERN.test(label));
  return { columns, ratingLabels: monthLabel && ratingType ? { [ratingType]: monthLabel } : {} };
}

function alignColumns(line, columns) {
  const [expectedIndex] = columns.get('fed');
  FEDERATION_AND_SEX_PATTERN.lastIndex = expectedIndex - MAX_COLUMN_SHIFT;
  const index = FEDERATION_AND_SEX_PATTERN.exec(line)?.index ?? expectedIndex;
  return index < expectedIndex
    ? line.slice(0, index).padEnd(expectedIndex) + line.slice(index)
    : line;
}

const parseTitle = (text) => (TITLES.includes(text) ? text : null);

/** Returns the row's record, or null if it does not fit the columns. FIDE leaves some names blank. */
export function parseRow(line, { columns, ratingLabels }) {
  const alignedLine = alignColumns(line, columns);
  const readCell = (label) =>
    columns.has(label) ? alignedLine.slice(...columns.get(label)).trim() : '';
  const federation = readCell('fed').toUpperCase();
  if (!isFideId(readCell('id')) || !/^[A-Z]{3}$/.test(federation) || line.includes('\0')) {
    return null;
  }

  const womensTitle = parseTitle(readCell('wtit'));
  const record = {
    id: Number(readCell('id')),
    name: readCell('name')
      .replace(/\s+/g, ' ')
      .replace(/^[, ]+|[, ]+$/g, ''),
    federation,
    title: parseTitle(readCell('tit')) ?? womensTitle,
    womensTitle,
    birthYear: Number(/^\d{4}/.exec(readCell('b-day'))) || null,
  };
  for (const [ratingType, label] of Object.entries(ratingLabels)) {
    const rating = readCell(label);
    if (!/^\d*$/.test(rating) || rating > MAX_RATING) return null;
    record[ratingType] = Number(rating) || null;
  }
  return record;
}
