import type { ReactNode } from 'react';

import { countDaysToPriceChange, getNextPriceChangeMs } from '../../../domain/price-calendar';
import { useNowMs } from '../../hooks/useNowMs';
import { formatLongDate } from '../../utils/format-time';
import { Footnote, Notice } from '../ui/notice';

const IMMINENT_DAY_COUNT = 2;

function formatNextChange(nowMs: number): string {
  return `Next price change: Wednesday ${formatLongDate(getNextPriceChangeMs(nowMs))}`;
}

export function ImminentPriceChange(): ReactNode {
  const nowMs = useNowMs();
  const dayCount = countDaysToPriceChange(nowMs);
  if (dayCount > IMMINENT_DAY_COUNT) return null;
  const night = dayCount === IMMINENT_DAY_COUNT ? 'tomorrow' : 'tonight';
  return (
    <Notice
      icon="calendar-clear"
      tone="prominent"
      message={`${formatNextChange(nowMs)}. These prices end at midnight ${night}.`}
    />
  );
}

export function NextPriceChange(): ReactNode {
  const nowMs = useNowMs();
  if (countDaysToPriceChange(nowMs) <= IMMINENT_DAY_COUNT) return null;
  return <Footnote icon="calendar-clear-outline" message={formatNextChange(nowMs)} />;
}
