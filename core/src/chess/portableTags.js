// Tags that other programs reject are exported under names that those programs leave alone, and are
// read back as they were. So an export draws no complaint and loses nothing:
//   [WhiteElo "24658"]  →  [WhiteEloAsWritten "24658"]
//   [Result "+:-"]      →  [Result "1-0"] [ResultAsWritten "+:-"]
//   [Event "long text"] →  [Event "long..."] [EventContinued2 "... text"]
import { getTurn } from './fen.js';
import { getMainLine } from './game.js';
import { createPosition } from './position.js';

const AS_WRITTEN = 'AsWritten';
const CONTINUED = 'Continued';
// Scid's limits. Its 240 bytes are for a tag's name and value together.
const MAX_RATING = 4000;
const MAX_TAG_BYTES = 240;
// On both sides of a split, where it also keeps a space from being trimmed.
const ELLIPSIS = '...';
const NAME_ALLOWANCE_BYTES = 40;
const MAX_PART_BYTES = MAX_TAG_BYTES - NAME_ALLOWANCE_BYTES - 2 * ELLIPSIS.length;
const MAX_BYTES_PER_CHARACTER = 3;
const RATING_TAG_PATTERN = /^(White|Black)(Elo|Rating|Rapid|ICCF|USCF|DWZ|ECF)$/;

/** The result that a final mate or stalemate makes, or else the game's own. */
function getBoardResult(game) {
  const { fen = game.startFen } = getMainLine(game).pop() ?? {};
  const position = createPosition(fen, game.variant);
  if (position.hasLegalMove()) return game.result;
  if (!position.isCheck()) return '1/2-1/2';
  return getTurn(fen) === 'white' ? '0-1' : '1-0';
}

function countEscapedBytes(character) {
  if (character.length > 1) return 4;
  if (character > '\u07ff') return 3;
  return character > '\u007f' || character === '"' || character === '\\' ? 2 : 1;
}

function splitTagValue(value) {
  if (value.length * MAX_BYTES_PER_CHARACTER <= MAX_PART_BYTES) return [value];
  const parts = [];
  let part = '';
  let byteCount = 0;
  for (const character of value) {
    if (byteCount + countEscapedBytes(character) > MAX_PART_BYTES) {
      parts.push(part + ELLIPSIS);
      part = ELLIPSIS;
      byteCount = 0;
    }
    part += character;
    byteCount += countEscapedBytes(character);
  }
  return [...parts, part];
}

function getPortableName(name, value) {
  const isRejectedRating = Number.parseInt(value, 10) > MAX_RATING && RATING_TAG_PATTERN.test(name);
  return isRejectedRating ? name + AS_WRITTEN : name.replace(/[+#=:-]/g, '_');
}

export function encodePortableTags(game) {
  const result = getBoardResult(game);
  const { Result: writtenResult = '*' } = game.headers;
  const tags = { ...game.headers, Result: result };
  if (writtenResult !== result) tags[`Result${AS_WRITTEN}`] = writtenResult;

  const headers = {};
  for (const [name, value] of Object.entries(tags)) {
    const portableName = getPortableName(name, value);
    splitTagValue(String(value ?? '')).forEach((part, index) => {
      headers[index === 0 ? portableName : portableName + CONTINUED + (index + 1)] = part;
    });
  }
  return { ...game, headers, result };
}

function joinContinuedTags(headers) {
  for (const name of Object.keys(headers)) {
    for (
      let partNumber = 2;
      headers[name] && headers[name + CONTINUED + partNumber];
      partNumber++
    ) {
      const partName = name + CONTINUED + partNumber;
      headers[name] = headers[name].replace(/\.{3}$/, '') + headers[partName].replace(/^\.{3}/, '');
      delete headers[partName];
    }
  }
}

// A rating that another program has since filled in stays.
function getOriginalName(name, headers) {
  if (!name.endsWith(AS_WRITTEN)) return name;
  const plainName = name.slice(0, -AS_WRITTEN.length);
  return RATING_TAG_PATTERN.test(plainName) && !headers[plainName] ? plainName : name;
}

export function decodePortableTags(headers) {
  const isEncodedName = (name) => name.endsWith(AS_WRITTEN) || name.includes(CONTINUED);
  if (!Object.keys(headers).some(isEncodedName)) return headers;
  const { [`Result${AS_WRITTEN}`]: Result = headers.Result, ...tags } = headers;
  joinContinuedTags(tags);
  const entries = Object.entries(tags).map(([name, value]) => [getOriginalName(name, tags), value]);
  return { ...Object.fromEntries(entries), Result };
}
