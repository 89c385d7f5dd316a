// The new games of a load, held in memory until they are stored, with a hash table on their
// fingerprints for finding duplicates within the load.
import { computeStrictFingerprint } from '../fingerprints.js';
import { GameTable, GrowableColumn } from '../GameTable.js';

const SLOT_COUNT = 2 ** 23;
const MAX_LOOSE_MATCHES = 64;

export class StagedGames {
  constructor() {
    this.table = new GameTable();
    this.fingerprints = new GrowableColumn(Int32Array);
    // Chain links hold a row plus one, so that the initial 0 ends a chain.
    this.firstLinks = new Int32Array(SLOT_COUNT);
    this.nextLinks = new GrowableColumn(Int32Array);
  }

  findRows(fingerprint) {
    const rows = [];
    let link = this.firstLinks[fingerprint & (SLOT_COUNT - 1)];
    for (; link !== 0; link = this.nextLinks.values[link - 1]) {
      if (this.fingerprints.values[link - 1] === fingerprint) rows.push(link - 1);
    }
    return rows;
  }

  /** Returns the `{ row, bytes }` of the staged games that may equal the given one. */
  findCandidates(bytes, looseFingerprint) {
    const rows = this.findRows(looseFingerprint);
    if (rows.length >= MAX_LOOSE_MATCHES) {
      rows.push(...this.findRows(computeStrictFingerprint(bytes, looseFingerprint)));
    }
    return rows.map((row) => ({ row, bytes: this.table.getBytes(row) }));
  }

  /** Returns the game's row. */
  add(bytes, looseFingerprint) {
    const isCommon = this.findRows(looseFingerprint).length >= MAX_LOOSE_MATCHES;
    const fingerprint = isCommon
      ? computeStrictFingerprint(bytes, looseFingerprint)
      : looseFingerprint;
    const slot = fingerprint & (SLOT_COUNT - 1);
    const row = this.table.addGame(0, bytes);
    this.fingerprints.set(row, fingerprint);
    this.nextLinks.set(row, this.firstLinks[slot]);
    this.firstLinks[slot] = row + 1;
    return row;
  }
}
