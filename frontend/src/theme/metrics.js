// Sizes shared by all screens, in density-independent pixels.

export const SPACING = { tight: 4, small: 8, gap: 12, gutter: 16, section: 24 };
export const RADII = { badge: 8, button: 10, input: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 480;
// A phone on its side has about 680 between the rail and the notch.
export const MIN_TWO_COLUMN_WIDTH = 660;
export const MAX_CONTENT_WIDTH = 840;
