import type { Freshness } from '../../domain/freshness';
import type { ColorName } from './colors';

/** The colour of each band: `text` meets 4.5:1 contrast; `dot` is for dots and map pins. */
export const FRESHNESS_COLORS: Record<Freshness, { text: ColorName; dot: ColorName }> = {
  green: { text: 'green', dot: 'greenDot' },
  amber: { text: 'amber', dot: 'amberDot' },
  red: { text: 'red', dot: 'redDot' },
  stale: { text: 'grey', dot: 'greyDot' },
};
