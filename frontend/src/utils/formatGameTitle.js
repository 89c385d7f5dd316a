import { getSurname } from '@rookscout/core/players/names.js';

/** Returns "Carlsen – Caruana" from PGN names, else the event, else an empty string. */
export function formatGameTitle({ White, Black, Event = '' }) {
  const surnames = [White, Black].filter(Boolean).map(getSurname);
  return surnames.length > 0 ? surnames.join(' – ') : Event;
}
