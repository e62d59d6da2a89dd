export interface CurvePoint {
  x: number;
  /** Null breaks the curve. */
  y: number | null;
}

/** Returns the SVG path of a Catmull-Rom spline through `points`. */
export function buildCurvePath(points: CurvePoint[]): string {
  const getSlope = (index: number, y: number): number =>
    ((points[index + 1]?.y ?? y) - (points[index - 1]?.y ?? y)) / 2;

  return points
    .map(({ x, y }, index) => {
      if (y === null) return '';
      const previous = points[index - 1];
      if (!previous || previous.y === null) return `M${x} ${y}`;
      const controlOffset = (x - previous.x) / 3;
      const startControl = `${previous.x + controlOffset} ${previous.y + getSlope(index - 1, previous.y) / 3}`;
      return `C${startControl} ${x - controlOffset} ${y - getSlope(index, y) / 3} ${x} ${y}`;
    })
    .join('');
}
