// Labels are the player names and events that game headers point at. A label never changes and
// its id is never reused, so it can be cached without invalidation.
import { CorruptDataError } from './bytes.js';
import { FIELDS, readField } from './gameHeader.js';

const MAX_CACHED_LABELS = 50_000;

/** Returns the `{ white, black, event }` labels that a packed game's header points at. */
export function requireLabels(bytes, { names, events }) {
  const white = names.get(readField(bytes, FIELDS.whiteNameId));
  const black = names.get(readField(bytes, FIELDS.blackNameId));
  const event = events.get(readField(bytes, FIELDS.eventId));
  if (white && black && event) return { white, black, event };
  throw new CorruptDataError('A packed game refers to a name or an event that does not exist');
}

/** Copies the cached labels that `games` refer to into `labels`, and returns the other ids. */
function collectCachedLabels(games, fields, cache, labels) {
  const missingIds = new Set();
  for (const { bytes } of games) {
    for (const field of fields) {
      const id = readField(bytes, field);
      if (cache.has(id)) labels.set(id, cache.get(id));
      else missingIds.add(id);
    }
  }
  return [...missingIds];
}

function addFetchedLabels(fetched, cache, labels) {
  if (cache.size > MAX_CACHED_LABELS) cache.clear();
  for (const label of fetched) {
    cache.set(label.id, label);
    labels.set(label.id, label);
  }
}

/** Returns `readLabels(packedGames)`, which resolves to the Maps `{ names, events }`, by id. */
export function createLabelReader(store) {
  const nameCache = new Map();
  const eventCache = new Map();

  return async function readLabels(games) {
    const names = new Map();
    const events = new Map();
    const nameFields = [FIELDS.whiteNameId, FIELDS.blackNameId];
    const nameIds = collectCachedLabels(games, nameFields, nameCache, names);
    const eventIds = collectCachedLabels(games, [FIELDS.eventId], eventCache, events);
    if (nameIds.length > 0 || eventIds.length > 0) {
      const fetched = await store.readLabels({ nameIds, eventIds });
      addFetchedLabels(fetched.names, nameCache, names);
      addFetchedLabels(fetched.events, eventCache, events);
    }
    return { names, events };
  };
}
