/**
 * The Rookscout mark: a rook with a compass for a window. BrandMark draws it in the app, and
 * scripts/generateAppIcons.js writes it into the launcher icons and splash screens.
 */
export const BRAND_GREEN = '#0a5227';
export const BRAND_CANVAS_SIZE = 100;

const WHITE = '#ffffff';
const NEEDLE_GREEN = '#3ecf6e';

const TOWER =
  'M29 16H36Q38 16 38 18V24H44.5V18Q44.5 16 46.5 16H53.5Q55.5 16 55.5 18V24H62V18Q62 16 64 16' +
  'H71Q73 16 73 18V30Q73 32 71.5 33.2L66.5 37.5L69.5 72H30.5L33.5 37.5L28.5 33.2Q27 32 27 30V18' +
  'Q27 16 29 16Z';
// Drawn counter-clockwise, so that the default fill rule cuts it out of the tower.
const COMPASS_DIAL = 'M50 40A13 13 0 0 0 50 66A13 13 0 0 0 50 40Z';
const PLINTH = 'M27 75H73Q77 75 77 79V82Q77 84 75 84H25Q23 84 23 82V79Q23 75 27 75Z';
const NEEDLE_NORTH = 'M57.4 45.6L52.9 55.9L47.1 50.1Z';
const NEEDLE_SOUTH = 'M42.6 60.4L47.1 50.1L52.9 55.9Z';

export const BRAND_SHAPES = [
  { fill: WHITE, pathData: TOWER + COMPASS_DIAL + PLINTH + NEEDLE_SOUTH },
  { fill: NEEDLE_GREEN, pathData: NEEDLE_NORTH },
];
