import { BATTERY_PLATE_OFFSET, BREAK_SIZE, LABEL_FONT_SIZES } from '@/models/diagram/layoutParts';

// The width of an IBM Plex Sans digit. Letters and spaces average less.
const CHARACTER_WIDTH_EM = 0.6;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

const formatKey = ({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`;
const measureDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function getDirection(from, to) {
  if (from.x === to.x) return to.y > from.y ? 'down' : 'up';
  return to.x > from.x ? 'right' : 'left';
}

/** Splits the wires into directed edges between adjacent corners, junctions and symbols. */
export function listEdges({ wires, symbols }) {
  const allPoints = [...wires.flatMap(({ points }) => points), ...symbols.map(({ center }) => center)];
  const nodes = [...new Map(allPoints.map((point) => [formatKey(point), point])).values()];

  return wires.flatMap(({ points }) =>
    points.slice(1).flatMap((end, index) => {
      const start = points[index];
      const segmentNodes = nodes
        .filter(
          (node) =>
            measureDistance(start, node) + measureDistance(node, end) < measureDistance(start, end) + 1e-6,
        )
        .sort((first, second) => measureDistance(start, first) - measureDistance(start, second));
      return segmentNodes.slice(1).map((node, nodeIndex) => ({
        from: formatKey(segmentNodes[nodeIndex]),
        to: formatKey(node),
        direction: getDirection(start, end),
        symbol: symbols.find(({ center }) => formatKey(center) === formatKey(node)),
      }));
    }),
  );
}

/** Returns every path from + to −, as its edges. An edge's `symbol` is the one at its end. */
export function traceCurrentPaths(layout) {
  const battery = layout.symbols.find(({ kind }) => kind === 'battery');
  const [positiveKey, negativeKey] = battery
    ? [-1, 1].map((sign) =>
        formatKey({ x: battery.center.x, y: battery.center.y + sign * BATTERY_PLATE_OFFSET }),
      )
    : ['positive', 'negative'].map((name) =>
        formatKey(layout.symbols.find(({ polarity }) => polarity === name).center),
      );

  const edges = listEdges(layout);
  const tracePathsFrom = (key) =>
    key === negativeKey
      ? [[]]
      : edges
          .filter(({ from }) => from === key)
          .flatMap((edge) => tracePathsFrom(edge.to).map((path) => [edge, ...path]));
  return tracePathsFrom(positiveKey);
}

/** Returns how far a symbol extends to the left, top, right and bottom of its centre. */
function getExtents(symbol) {
  const createSymmetric = (halfWidth, halfHeight = halfWidth) => [
    halfWidth,
    halfHeight,
    halfWidth,
    halfHeight,
  ];
  switch (symbol.kind) {
    case 'led':
      return (symbol.direction === 'right' ? [0.55, 1.06, 0.64, 0.6] : [0.6, 0.55, 1.06, 0.64]).map(
        (ratio) => ratio * symbol.size,
      );
    case 'resistor':
      return createSymmetric(symbol.length / 2, symbol.length * 0.17);
    case 'break':
      return symbol.direction === 'right'
        ? createSymmetric(BREAK_SIZE.length / 2, BREAK_SIZE.thickness / 2)
        : createSymmetric(BREAK_SIZE.thickness / 2, BREAK_SIZE.length / 2);
    case 'battery':
      return createSymmetric(18, 8);
    case 'preview':
      return createSymmetric(symbol.radius);
    default:
      return createSymmetric(5.5);
  }
}

export function listBoundingBoxes({ symbols, labels }) {
  const symbolBoxes = symbols.map((symbol) => {
    const { x, y } = symbol.center;
    const [left, top, right, bottom] = getExtents(symbol);
    return { name: symbol.kind, left: x - left, top: y - top, right: x + right, bottom: y + bottom };
  });
  const labelBoxes = labels.map(({ text, position, anchor, emphasis }) => {
    const fontSize = LABEL_FONT_SIZES[emphasis];
    const width = text.length * fontSize * CHARACTER_WIDTH_EM;
    const left = position.x - width * ANCHOR_FRACTIONS[anchor];
    return {
      name: text,
      left,
      top: position.y - 0.75 * fontSize,
      right: left + width,
      bottom: position.y + 0.2 * fontSize,
    };
  });
  return [...symbolBoxes, ...labelBoxes];
}
