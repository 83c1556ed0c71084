import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { Report } from '../../../domain/contract';
import { formatPrice } from '../../../domain/money';
import { getLastPriceChangeMs } from '../../../domain/price-calendar';
import { useNowMs } from '../../hooks/useNowMs';
import { useColors } from '../../theme/useTheme';
import { formatShortDate } from '../../utils/format-time';
import { ChartLabel } from '../charts/ChartLabel';
import { StepLine } from '../charts/StepLine';
import { useMeasuredWidth } from '../ui/use-measured-width';

const HEIGHT = 92;
const PLOT = { top: 10, bottom: 66, left: 54 };
/** Keeps the level of a report made just now visible. */
const LAST_STEP_WIDTH = 16;
const CHANGE_LABEL_HALF_WIDTH = 44;

/** `reports` is ordered newest first, and has at least two entries. */
export function HistoryChart({ reports }: { reports: readonly Report[] }): ReactNode {
  const nowMs = useNowMs();
  const colors = useColors();
  const [width, handleLayout] = useMeasuredWidth();

  const pricesCents = reports.map(({ priceCents }) => priceCents).reverse();
  const extentCents = [Math.min(...pricesCents), Math.max(...pricesCents)];
  const startMs = Math.min(...reports.map(({ reportedAt }) => Date.parse(reportedAt)));
  const scaleX = scaleLinear([startMs, nowMs], [PLOT.left, width - LAST_STEP_WIDTH]).clamp(true);
  const scaleY = scaleLinear(extentCents, [PLOT.bottom, PLOT.top]);
  const points = reports
    .map((report) => ({ x: scaleX(Date.parse(report.reportedAt)), y: scaleY(report.priceCents) }))
    .reverse();
  const changeMs = getLastPriceChangeMs(nowMs);
  const changeX = scaleX(changeMs);

  return (
    <View
      accessible
      role="img"
      aria-label={`Reported prices, oldest first: ${pricesCents.map(formatPrice).join(', ')}.`}
      onLayout={handleLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[...new Set(extentCents)].map((cents) => (
            <ChartLabel key={cents} x={0} y={scaleY(cents) + 4}>
              {formatPrice(cents)}
            </ChartLabel>
          ))}
          {changeMs > startMs ? (
            <>
              <Line
                x1={changeX}
                x2={changeX}
                y1={0}
                y2={PLOT.bottom + 8}
                stroke={colors.muted}
                strokeDasharray="3 3"
              />
              <ChartLabel
                x={Math.min(changeX, width - CHANGE_LABEL_HALF_WIDTH)}
                y={HEIGHT - 4}
                textAnchor="middle"
              >
                {`${formatShortDate(changeMs)} change`}
              </ChartLabel>
            </>
          ) : (
            <ChartLabel x={PLOT.left} y={HEIGHT - 4}>
              {`Since ${formatShortDate(startMs)}`}
            </ChartLabel>
          )}
          <StepLine points={points} endX={width} />
        </Svg>
      )}
    </View>
  );
}
