import { parse } from 'react-native-svg';
import PIECE_SVGS from '../../../assets/generated/pieces.json';

/** The side of the square in which the artwork is drawn. */
export const ARTWORK_SIZE = 40;

/** SVG elements by piece code. They are parsed once and shared by every board. */
export const PIECE_ARTWORK = Object.fromEntries(
  Object.entries(PIECE_SVGS).map(([piece, svg]) => [piece, parse(svg).children]),
);
