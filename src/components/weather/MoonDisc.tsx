import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const SIZE = 72;
const RADIUS = SIZE / 2 - 1;

/** Outlines the lit part as seen from Korea, where a waxing moon is lit on the right. */
function buildLitPath(phaseFraction: number): string {
  // The terminator is half an ellipse. It bulges towards the lit limb in a crescent and away from it otherwise.
  const terminatorRadius = RADIUS * Math.cos(2 * Math.PI * phaseFraction);
  const isWaxing = phaseFraction < 0.5;
  const isCrescent = terminatorRadius > 0;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(2)} ${RADIUS} 0 0 ${Number(isWaxing !== isCrescent)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${terminator}Z`;
}

/** The lit part is the brighter one in both themes. */
export function MoonDisc({ phaseFraction }: { phaseFraction: number }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const [litColor, shadowColor] =
    colorScheme === 'dark' ? [colors.text, colors.divider] : [colors.background, colors.text];
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      <Circle r={SIZE / 2} fill={shadowColor} />
      <Path d={buildLitPath(phaseFraction)} fill={litColor} />
    </Svg>
  );
}
