import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { FRESHNESS_COLORS } from '../../theme/freshness-colors';
import { useColors } from '../../theme/useTheme';
import { ChartLabel } from '../charts/ChartLabel';
import { StepLine } from '../charts/StepLine';
import { CHART_HEIGHT, type ChartDot, type DistanceChartModel } from './distance-chart-model';

/** In drawing order, so that fresher dots cover older ones. */
const PLOTTED_BANDS = ['red', 'amber', 'green'] as const;
const DENSE_DOT_COUNT = 80;

type DotsProps = { dots: ChartDot[]; diameter: number; opacity?: number };

/** Draws one path for each colour, because a city has over a thousand dots. */
function Dots({ dots, diameter, opacity }: DotsProps): ReactNode {
  const colors = useColors();
  return PLOTTED_BANDS.map((band) => (
    <Path
      key={band}
      d={dots
        .filter(({ listing }) => listing.price.freshness === band)
        .map(({ x, y }) => `M${x} ${y}h0.01`)
        .join('')}
      stroke={colors[FRESHNESS_COLORS[band].dot]}
      strokeWidth={diameter}
      strokeLinecap="round"
      strokeOpacity={opacity}
    />
  ));
}

/** The axes, the dots and the frontier: all that does not depend on the vehicle. */
export const DistancePlot = memo(function DistancePlot({
  model,
}: {
  model: DistanceChartModel;
}): ReactNode {
  const colors = useColors();
  const { dots, frontierDots, priceTicks, distanceTicks, left, right } = model;
  const isDense = dots.length > DENSE_DOT_COUNT;
  return (
    <>
      {priceTicks.map(({ position, label }) => (
        <G key={label}>
          <Line x1={left} x2={right} y1={position} y2={position} stroke={colors.line} />
          <ChartLabel x={0} y={position + 4}>
            {label}
          </ChartLabel>
        </G>
      ))}
      {distanceTicks.map(({ position, label }) => (
        <ChartLabel
          key={label}
          x={position === right ? right + 8 : position}
          y={CHART_HEIGHT - 4}
          textAnchor={position === right ? 'end' : 'middle'}
        >
          {label}
        </ChartLabel>
      ))}
      <Dots dots={dots} diameter={isDense ? 4 : 8} opacity={isDense ? 0.6 : 0.85} />
      <StepLine points={frontierDots} endX={right} />
      <Dots dots={frontierDots} diameter={11} />
    </>
  );
});

const BEST_STOP_LABEL_WIDTH = 72;

/** The label goes to the left of the dot where it fits: no trusted price can be there. */
export function BestStopMarker({ dot, left }: { dot: ChartDot; left: number }): ReactNode {
  const { accent } = useColors();
  const fitsOnLeft = dot.x - left >= BEST_STOP_LABEL_WIDTH;
  return (
    <>
      <Circle cx={dot.x} cy={dot.y} r={10} fill="none" stroke={accent} strokeWidth={2} />
      <ChartLabel
        x={fitsOnLeft ? dot.x - 15 : dot.x + 13}
        y={fitsOnLeft ? dot.y + 4 : dot.y + 16}
        textAnchor={fitsOnLeft ? 'end' : 'start'}
        fontFamily="Inter-SemiBold"
        fill={accent}
      >
        Best stop
      </ChartLabel>
    </>
  );
}
