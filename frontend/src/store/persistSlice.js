import { watchSelector } from './watchSelector.js';

/** Writes a slice's state to storage whenever it changes from now on. */
export function persistSlice(store, storage, slice) {
  watchSelector(store, slice.selectSlice, (state) => {
    storage.setItem(slice.name, JSON.stringify(state)).catch(console.warn);
  });
}

/** Resolves to the state that persistSlice last wrote, or null. */
export async function readPersistedSlice(storage, slice) {
  return JSON.parse(await storage.getItem(slice.name));
}
