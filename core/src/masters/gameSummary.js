import { readHeader } from './gameHeader.js';
import { requireLabels } from './labelReader.js';

const formatDatePart = (value, length) =>
  value === 0 ? '?'.repeat(length) : String(value).padStart(length, '0');

/** Formats a header's yyyymmdd integer as a PGN date. */
export function formatPgnDate(date) {
  const year = formatDatePart(Math.floor(date / 10000), 4);
  return `${year}.${formatDatePart(Math.floor(date / 100) % 100, 2)}.${formatDatePart(date % 100, 2)}`;
}

/** Returns a row of a game list, as in MasterGameSummarySchema. */
export function summarizeGame({ id, bytes }, labels) {
  const { white, black, event } = requireLabels(bytes, labels);
  const header = readHeader(bytes);
  return {
    id,
    white: { name: white.name, rating: header.whiteRating },
    black: { name: black.name, rating: header.blackRating },
    result: header.result,
    date: formatPgnDate(header.date),
    year: header.year,
    event: event.name,
    speed: header.speed,
    eco: header.eco,
  };
}
