// Colour roles for the light and dark themes. LOOK.md explains where each is used.

// Results and evaluations keep the pieces' colours in both themes.
const SIDE_COLORS = {
  whiteSide: '#ffffff',
  drawSide: '#a3a9ae',
  blackSide: '#131619',
  // A green that has a contrast of 3 with both sides.
  graphCursor: '#1f9d4d',
};

export const PALETTES = {
  light: {
    ...SIDE_COLORS,
    page: '#ffffff',
    card: '#ffffff',
    fill: '#f0f2f3',
    recess: '#e8ebee',
    border: '#d7dbdf',
    text: '#131619',
    secondary: '#464c52',
    muted: '#62686f',
    accent: '#0a5227',
    accentTint: 'rgba(10, 82, 39, 0.12)',
    onAccent: '#ffffff',
    danger: '#c62828',
    // Opaque, so that a red badge keeps its contrast on a selected row.
    dangerTint: '#faecec',
    onDanger: '#ffffff',
    warning: '#8a5a00',
    warningTint: 'rgba(232, 184, 74, 0.2)',
    mistake: '#b04a00',
    comment: '#275c3c',
    scrim: 'rgba(15, 18, 20, 0.5)',
    shadow: 'rgba(15, 18, 20, 0.16)',
  },
  dark: {
    ...SIDE_COLORS,
    page: '#0f1214',
    card: '#181c1f',
    fill: '#202529',
    recess: '#262c31',
    border: '#2a2f34',
    text: '#eaeced',
    secondary: '#a3a9ae',
    muted: '#8f959b',
    accent: '#3ecf6e',
    accentTint: 'rgba(62, 207, 110, 0.12)',
    onAccent: '#06210f',
    danger: '#ff5b52',
    dangerTint: '#342425',
    onDanger: '#2b0503',
    warning: '#e8b84a',
    warningTint: 'rgba(232, 184, 74, 0.14)',
    mistake: '#ff9548',
    comment: '#a2cdb1',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
};
