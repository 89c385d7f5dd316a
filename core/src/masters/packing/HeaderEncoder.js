// Turns the tags of one batch's games into packed headers. The name and event fields hold indexes
// into this batch's `names` and `events`, until the loader replaces them with database ids.
import { MAX_RATING, SPEEDS } from '../facets.js';
import { FIELDS, packDate, packEco, RESULTS, writeField } from '../gameHeader.js';
import { classifySpeed } from './speeds.js';

const MAX_LABEL_LENGTH = 120;
const MAX_FIDE_ID = 2 ** 31 - 1;
const YEAR_FIRST_DATE_PATTERN = /^([12]\d{3})(?:[./-](\d\d?)(?:[./-](\d\d?))?)?/;
const YEAR_LAST_DATE_PATTERN = /\b([12]\d{3})$/;
const ROUND_PATTERN = /^(\d+)(?:\.(\d+))?/;
const URL_PATTERN = /^https?:\/\/(?:www\.)?([^/]+).*/;

/** Returns 0 unless `text` is an integer from 1 to `maxValue`. */
function parseBoundedInteger(text, maxValue) {
  const value = Number(text);
  return Number.isInteger(value) && value > 0 && value <= maxValue ? value : 0;
}

/** Of a date that ends with its year only the year is kept, since 01/02/2024 is ambiguous. */
function parseDate(text = '') {
  const match = YEAR_FIRST_DATE_PATTERN.exec(text) ?? YEAR_LAST_DATE_PATTERN.exec(text);
  if (!match) return 0;
  const month = parseBoundedInteger(match[2], 12);
  return packDate(Number(match[1]), month, month && parseBoundedInteger(match[3], 31));
}

function normalizeLabel(text = '') {
  const label = text
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return label.normalize() || '?';
}

/** Numbers the distinct pairs of two tag values; `createLabel` runs once for each. */
class LabelTable {
  constructor(createLabel) {
    this.createLabel = createLabel;
    this.labels = [];
    this.indexes = new Map();
  }

  getIndex(name, qualifier) {
    let indexByQualifier = this.indexes.get(name);
    if (indexByQualifier === undefined) {
      indexByQualifier = new Map();
      this.indexes.set(name, indexByQualifier);
    }
    let index = indexByQualifier.get(qualifier);
    if (index === undefined) {
      index = this.labels.push(this.createLabel(name, qualifier)) - 1;
      indexByQualifier.set(qualifier, index);
    }
    return index;
  }
}

/** A label crosses threads as one string: its name, a tab, and its FIDE id or site. */
export const joinLabel = (name, qualifier) => `${name}\t${qualifier || ''}`;
export const splitLabel = (label) => label.split('\t');

const createName = (name, fideId) =>
  joinLabel(normalizeLabel(name), parseBoundedInteger(fideId, MAX_FIDE_ID));

// Online sites give each game an address of its own, which would make every game an event.
const createEvent = (name, site = '') =>
  joinLabel(normalizeLabel(name), normalizeLabel(site.replace(URL_PATTERN, '$1')));

const hasSameEvent = (tags, other) =>
  tags.Event === other.Event &&
  tags.Site === other.Site &&
  tags.EventType === other.EventType &&
  tags.TimeControl === other.TimeControl;

export class HeaderEncoder {
  /** `forcedSpeed`, if given, overrides what the tags say. */
  constructor(forcedSpeed) {
    this.forcedSpeed = forcedSpeed;
    this.names = new LabelTable(createName);
    this.events = new LabelTable(createEvent);
    this.lastEvent = null;
  }

  /** The games of an event follow one another, so the last event is cached. */
  resolveEvent(tags) {
    if (this.lastEvent === null || !hasSameEvent(tags, this.lastEvent.tags)) {
      this.lastEvent = {
        tags,
        index: this.events.getIndex(tags.Event, tags.Site),
        speedIndex: SPEEDS.indexOf(this.forcedSpeed ?? classifySpeed(tags)),
      };
    }
    return this.lastEvent;
  }

  encode(header, { tags, result, hasStartFen, variant }) {
    const event = this.resolveEvent(tags);
    const round = ROUND_PATTERN.exec(tags.Round);
    const date = parseDate(tags.Date) || parseDate(tags.UTCDate) || parseDate(tags.EventDate);
    writeField(header, FIELDS.whiteNameId, this.names.getIndex(tags.White, tags.WhiteFideId));
    writeField(header, FIELDS.blackNameId, this.names.getIndex(tags.Black, tags.BlackFideId));
    writeField(header, FIELDS.eventId, event.index);
    writeField(header, FIELDS.whiteRating, parseBoundedInteger(tags.WhiteElo, MAX_RATING - 1));
    writeField(header, FIELDS.blackRating, parseBoundedInteger(tags.BlackElo, MAX_RATING - 1));
    writeField(header, FIELDS.date, date);
    writeField(header, FIELDS.result, RESULTS.indexOf(result));
    writeField(header, FIELDS.hasStartFen, Number(hasStartFen));
    writeField(header, FIELDS.round, parseBoundedInteger(round?.[1], FIELDS.round.maxValue));
    writeField(header, FIELDS.board, parseBoundedInteger(round?.[2], FIELDS.board.maxValue));
    writeField(header, FIELDS.eco, packEco(tags.ECO));
    writeField(header, FIELDS.speed, event.speedIndex);
    writeField(header, FIELDS.isChess960, Number(variant === 'chess960'));
  }
}
