import { DEFAULT_PRICE_RANGE, type PriceRange } from '../../domain/money';
import type { StoreDefinition } from './persisted-store';

export type ServerConfigState = {
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  priceRange: PriceRange;
};

export const SERVER_CONFIG_STORE: StoreDefinition<ServerConfigState> = {
  name: 'server-config',
  version: 1,
  initialState: { clockOffsetMs: 0, priceRange: DEFAULT_PRICE_RANGE },
};
