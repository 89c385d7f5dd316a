import { FIELDS, readField } from '@rookscout/core/masters/gameHeader.js';

const SIDES = [
  { nameField: FIELDS.whiteNameId, ratingField: FIELDS.whiteRating },
  { nameField: FIELDS.blackNameId, ratingField: FIELDS.blackRating },
];

/** What one update changes in the game count and the peak rating of each name. */
export class NameTotals {
  constructor() {
    this.changeByNameId = new Map();
  }

  /** `delta` is 1 for an added game and -1 for a removed one. */
  countGame(bytes, delta) {
    for (const { nameField, ratingField } of SIDES) {
      const nameId = readField(bytes, nameField);
      let change = this.changeByNameId.get(nameId);
      if (change === undefined) {
        change = { delta: 0, peakRating: 0 };
        this.changeByNameId.set(nameId, change);
      }
      change.delta += delta;
      change.peakRating = Math.max(change.peakRating, readField(bytes, ratingField));
    }
  }

  /** Returns the ids of the changed names. */
  async save(client) {
    const nameIds = [...this.changeByNameId.keys()];
    const changes = [...this.changeByNameId.values()];
    await client.query(
      `UPDATE master_names
       SET game_count = game_count + delta, peak_rating = greatest(peak_rating, NULLIF(rating, 0))
       FROM unnest($1::int[], $2::int[], $3::int[]) AS change (name_id, delta, rating)
       WHERE id = name_id`,
      [nameIds, changes.map(({ delta }) => delta), changes.map(({ peakRating }) => peakRating)],
    );
    return nameIds;
  }
}
