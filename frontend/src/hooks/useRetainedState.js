// View state of components that a rotation or a change of tab unmounts, kept as long as their screen.
import { createContext, useContext, useState } from 'react';
import { useMapBackedState } from './useMapBackedState.js';

const RetainedValuesContext = createContext(null);

export function RetainedStateProvider({ children }) {
  const [retainedValues] = useState(() => new Map());
  return <RetainedValuesContext value={retainedValues}>{children}</RetainedValuesContext>;
}

/** Returns the screen's Map of retained values by name. Writing to it renders nothing. */
export function useRetainedValues() {
  return useContext(RetainedValuesContext);
}

/** useState that starts from the last value that `stateName` had on this screen. */
export function useRetainedState(stateName, initialState) {
  return useMapBackedState(useRetainedValues(), stateName, initialState);
}
