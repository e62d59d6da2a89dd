import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/components/ui/zoomGeometry';
import type { Grade } from '@/domain/air/grades';
import { getOutlinePath, type MapPoint } from '@/domain/air/mapGeometry';
import { useTheme } from '@/theme/theme';

import { getGradeColor } from './gradeColors';

// Sizes on the screen, in points.
const BORDER_WIDTH = 0.6;
const MIN_MARKER_DIAMETER = 4;
const MAX_MARKER_DIAMETER = 12;
const MARKER_OUTLINE_WIDTH = 0.6;

/** The markers of one grade, as a path from `createDotPath`. */
export interface MarkerGroup {
  grade: Grade | null;
  count: number;
  path: string;
}

interface MapDrawingProps {
  /** The part of the map to draw, in kilometres. */
  region: MapPoint & Size;
  /** The width of the drawing surface, in points. */
  width: number;
  /** In drawing order. */
  markerGroups: MarkerGroup[];
  zoomScale: number;
  /** The length on the map of one point on the screen at `zoomScale`. */
  kmPerPoint: number;
}

/** The outlines as one path and the markers as two paths a grade, whatever the number of stations. */
export const MapDrawing = memo(function MapDrawing(props: MapDrawingProps): ReactElement {
  const { region, width, markerGroups, zoomScale, kmPerPoint } = props;
  const { colors } = useTheme();
  const diameter = Math.min(MAX_MARKER_DIAMETER, MIN_MARKER_DIAMETER * Math.sqrt(zoomScale));
  return (
    <Svg
      width={width}
      height={(width * region.height) / region.width}
      viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
    >
      <Path
        d={getOutlinePath()}
        fill={colors.divider}
        fillOpacity={0.55}
        fillRule="evenodd"
        stroke={colors.inactiveIcon}
        strokeWidth={BORDER_WIDTH * kmPerPoint}
        strokeLinejoin="round"
      />
      {markerGroups.flatMap(({ grade, path }) => [
        <Path
          key={`outline-${grade}`}
          d={path}
          fill="none"
          stroke={colors.background}
          strokeWidth={(diameter + 2 * MARKER_OUTLINE_WIDTH) * kmPerPoint}
          strokeLinecap="round"
        />,
        <Path
          key={`marker-${grade}`}
          testID={`markers-${grade}`}
          d={path}
          fill="none"
          stroke={colors[getGradeColor(grade)]}
          strokeWidth={diameter * kmPerPoint}
          strokeLinecap="round"
        />,
      ])}
    </Svg>
  );
});
