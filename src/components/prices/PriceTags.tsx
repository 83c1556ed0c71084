import type { ReactNode } from 'react';

import type { Doubt } from '../../../domain/assessment';
import { useNowMs } from '../../hooks/useNowMs';
import { formatDoubt } from '../../utils/format-price';
import { Tag } from '../ui/tag';

export function DoubtTag({ doubt }: { doubt: Doubt | null }): ReactNode {
  const label = formatDoubt(doubt, useNowMs());
  if (!label) return null;
  const icon = doubt === 'beforePriceChange' ? 'calendar-clear-outline' : 'alert-circle-outline';
  return <Tag icon={icon} label={label} />;
}

export function BestStopTag(): ReactNode {
  return <Tag icon="checkmark-circle" label="Best stop" color="accent" />;
}

export function PendingTag(): ReactNode {
  return <Tag icon="cloud-upload-outline" label="Pending" />;
}
