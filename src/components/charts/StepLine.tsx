import { curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../../theme/useTheme';

export type ChartPoint = { x: number; y: number };

const buildStepPath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
).curve(curveStepAfter);

/** Each of `points` holds its level until the next, and the last one until `endX`. */
export function StepLine({ points, endX }: { points: ChartPoint[]; endX: number }): ReactNode {
  const { accent } = useColors();
  const lastPoint = points.at(-1);
  const path = lastPoint && buildStepPath([...points, { x: endX, y: lastPoint.y }]);
  if (!path) return null;
  return <Path d={path} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />;
}
