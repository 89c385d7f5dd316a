import { findPostings, makeBucketKey } from '@rookscout/core/masters/index/postingBuckets.js';
import { computeStrictFingerprint } from '../fingerprints.js';

/** For each of `games`, returns the `{ id, bytes }` of the stored games that may equal it. */
export async function fetchStoredCandidates(
  { store, manifest: { segments } },
  games,
  looseFingerprints,
) {
  if (segments.length === 0) return games.map(() => []);

  const lookups = games.map((bytes, index) => {
    const keys = [
      looseFingerprints[index],
      computeStrictFingerprint(bytes, looseFingerprints[index]),
    ];
    return segments.flatMap((segment) => keys.map((key) => ({ segment, key })));
  });
  const rows = await store.readIndexRows(
    lookups.flat().map(({ segment, key }) => makeBucketKey(segment, key)),
  );
  const idLists = lookups.map((gameLookups) =>
    gameLookups.flatMap(({ segment, key }) => findPostings(rows, segment, key)),
  );
  const storedGames = await store.readGames(idLists.flat());
  const gameById = new Map(storedGames.map((game) => [game.id, game]));
  return idLists.map((ids) => ids.map((id) => gameById.get(id)));
}
