import { createContext, useContext } from 'react';

/** `{ boardTheme, notation }` from Settings, for every board and move text in the app. */
export const BoardPreferencesContext = createContext(null);

export function useBoardPreferences() {
  return useContext(BoardPreferencesContext);
}
