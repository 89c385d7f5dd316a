// Reduces each piece's drawing to one path for each paint, because every SVG element is a native
// view. The path data is relative, so a diagram can join all its pieces into the same few paths.
import { DOMParser } from '@xmldom/xmldom';
import svgpath from 'svgpath';

const PIECE_IDS = ['wk', 'wq', 'wr', 'wb', 'wn', 'wp', 'bk', 'bq', 'br', 'bb', 'bn', 'bp'];
const DECIMAL_COUNT = 2;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const PATH_DATA_BY_TAG = {
  path: ({ d }) => d,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1} ${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  polygon: ({ points }) => `M${points}z`,
  ellipse: ({ cx, cy, rx, ry }) =>
    `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`,
};

function getPaint(attributes) {
  const { fill = 'none', stroke = 'none', 'stroke-width': strokeWidth = 1 } = attributes;
  return {
    fill: attributes['fill-opacity'] === '0' ? 'none' : fill,
    stroke,
    strokeWidth: stroke === 'none' ? 0 : Number(Number(strokeWidth).toFixed(DECIMAL_COUNT)),
  };
}

/** Returns `{ paint, pathData }` for each shape in `element`, with its transforms applied. */
function listShapes(element, inherited = { transform: '' }) {
  const own = Object.fromEntries(Array.from(element.attributes, (item) => [item.name, item.value]));
  const transform = `${inherited.transform} ${own.transform ?? ''}`;
  const attributes = { ...inherited, ...own, transform };
  if (element.tagName === 'g') {
    return Array.from(element.children).flatMap((child) => listShapes(child, attributes));
  }
  const pathData = svgpath(PATH_DATA_BY_TAG[element.tagName](attributes)).transform(transform);
  return [{ paint: getPaint(attributes), pathData: pathData.abs().toString() }];
}

/** Bottom to top: the bodies of white pieces, everything black, the white details of black pieces. */
function getPaintOrder({ fill, stroke }) {
  if (fill === WHITE && stroke === BLACK) return 0;
  return fill === WHITE || stroke === WHITE ? 2 : 1;
}

const toRelativePathData = (pathData) =>
  svgpath(pathData).rel().round(DECIMAL_COUNT).toString().replace(/^M/, 'm');

/** Returns the layers of the sprite's pieces, bottom first, as `{ paint, pathDataByPiece }`. */
export function flattenPieces(spriteXml) {
  const sprite = new DOMParser().parseFromString(spriteXml, 'image/svg+xml');
  const layersByPaint = new Map();
  for (const pieceId of PIECE_IDS) {
    for (const { paint, pathData } of listShapes(sprite.getElementById(pieceId))) {
      const paintKey = JSON.stringify(paint);
      if (!layersByPaint.has(paintKey)) layersByPaint.set(paintKey, { paint, pathDataByPiece: {} });
      const { pathDataByPiece } = layersByPaint.get(paintKey);
      pathDataByPiece[pieceId] = toRelativePathData((pathDataByPiece[pieceId] ?? '') + pathData);
    }
  }
  return [...layersByPaint.values()].sort(
    (left, right) => getPaintOrder(left.paint) - getPaintOrder(right.paint),
  );
}
