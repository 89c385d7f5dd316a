// Colours of the board, which are the same in the light and dark themes.

export const BOARD_THEMES = {
  green: { light: '#e9eee4', dark: '#6f9477' },
  brown: { light: '#f0dfc2', dark: '#b58d66' },
  blue: { light: '#e2e9f0', dark: '#7a9ab8' },
  grey: { light: '#e8ebee', dark: '#8f979e' },
};

export const BOARD_COLORS = {
  coordinate: 'rgba(19, 22, 25, 0.92)',
  lastMove: 'rgba(232, 200, 74, 0.45)',
  selection: 'rgba(10, 82, 39, 0.42)',
  dropTarget: 'rgba(19, 22, 25, 0.2)',
  check: '#f01e14',
  scrim: 'rgba(15, 18, 20, 0.55)',
  promotionChoice: '#ffffff',
};

/** The four colours that PGN can store, then those of the app's own arrows. */
export const SHAPE_COLORS = {
  green: '#1a9645',
  red: '#d32f2f',
  blue: '#1565c0',
  yellow: '#e69b00',
  best: '#0a5227',
  threat: '#a31515',
  branch: 'rgba(70, 76, 82, 0.5)',
};
