// The newest reviews on this device, by main line, for games that are in no file.
const MAX_STORED_COUNT = 100;

const INSERT_SQL = 'INSERT OR REPLACE INTO reviews (line_key, owner_id, review) VALUES (?, ?, ?)';
const EVICT_SQL = 'DELETE FROM reviews WHERE id <= (SELECT max(id) FROM reviews) - ?';

export function getLineKey({ startFen, moves }) {
  return `${startFen} ${moves.join(' ')}`;
}

export function createDeviceReviews({ engineDatabase, sessionStore }) {
  async function readReview(lineKey) {
    const { rows } = await engineDatabase.execute('SELECT review FROM reviews WHERE line_key = ?', [
      lineKey,
    ]);
    return rows.length > 0 ? JSON.parse(rows[0].review) : null;
  }

  async function writeReview(review, ownerId) {
    await engineDatabase.executeBatch([
      [INSERT_SQL, [getLineKey(review), ownerId, JSON.stringify(review)]],
      [EVICT_SQL, [MAX_STORED_COUNT]],
    ]);
  }

  sessionStore.subscribe(({ deletedUserId }) => {
    if (!deletedUserId) return;
    engineDatabase
      .execute('DELETE FROM reviews WHERE owner_id = ?', [deletedUserId])
      .catch(console.warn);
  });

  return { readReview, writeReview };
}
