// View state of components that a rotation or a change of tab unmounts, kept as long as their screen.
import { createContext, useContext, useEffect, useState } from 'react';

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
  const retainedValues = useRetainedValues();
  const [state, setState] = useState(retainedValues.get(stateName) ?? initialState);
  useEffect(() => {
    retainedValues.set(stateName, state);
  }, [retainedValues, stateName, state]);
  return [state, setState];
}
