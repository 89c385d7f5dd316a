import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_CANVAS_SIZE, BRAND_GREEN, BRAND_SHAPES } from '../theme/brandArtwork.js';

const VIEW_BOX = `0 0 ${BRAND_CANVAS_SIZE} ${BRAND_CANVAS_SIZE}`;
const CORNER_RADIUS = 23;

/** The app icon, as decoration beside the wordmark. */
export default function BrandMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Rect width="100%" height="100%" rx={CORNER_RADIUS} fill={BRAND_GREEN} />
      {BRAND_SHAPES.map(({ fill, pathData }) => (
        <Path key={fill} d={pathData} fill={fill} />
      ))}
    </Svg>
  );
}
