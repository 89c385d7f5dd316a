import { useEffect, useState } from 'react';

/** useState that starts from the entry `key` of `map`, and writes each committed value back to it. */
export function useMapBackedState(map, key, initialState) {
  const [state, setState] = useState(map.get(key) ?? initialState);
  useEffect(() => {
    map.set(key, state);
  }, [map, key, state]);
  return [state, setState];
}
