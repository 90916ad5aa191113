import {arc, area, curveMonotoneX} from 'd3-shape';

export interface SeriesPoint {
  /** From 0 at the left edge to 1 at the right. */
  position: number;
  value: number;
}

const MAX_COLUMN_WIDTH = 32;

/** An SVG path of `fraction` of a ring centered on the origin, clockwise from the top. */
export function buildRingPath(fraction: number, radius: number): string {
  return (
    arc().cornerRadius(radius)({
      innerRadius: radius * 0.74,
      outerRadius: radius,
      startAngle: 0,
      endAngle: 2 * Math.PI * fraction,
    }) ?? ''
  );
}

/** At least 1, so that it can serve as a divisor. */
export function findMaxValue(items: readonly {value: number}[]): number {
  return Math.max(1, ...items.map(({value}) => value));
}

export function buildAreaPaths(points: readonly SeriesPoint[], width: number, height: number) {
  const maxValue = findMaxValue(points);
  const generateArea = area<SeriesPoint>(
    ({position}) => position * width,
    height,
    ({value}) => height * (1 - value / maxValue),
  ).curve(curveMonotoneX);
  return {areaPath: generateArea(points) ?? '', linePath: generateArea.lineY1()(points) ?? ''};
}

export function buildColumnRects(points: readonly SeriesPoint[], width: number, height: number) {
  const maxValue = findMaxValue(points);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, (0.76 * width) / points.length);
  return points
    .filter(({value}) => value > 0)
    .map(({position, value}) => {
      const columnHeight = Math.max(2, (height * value) / maxValue);
      return {
        x: position * width - columnWidth / 2,
        y: height - columnHeight,
        width: columnWidth,
        height: columnHeight,
        rx: Math.min(3, columnWidth / 2, columnHeight / 2),
      };
    });
}
