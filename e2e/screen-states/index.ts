import { COMPARING_STATES } from './comparing';
import { MAP_STATES } from './map';
import { REPORTING_STATES } from './reporting';
import { STATION_STATES } from './station';

/** Every screen in every state, by name. Each function drives a new install to its state. */
export const SCREEN_STATES = {
  ...COMPARING_STATES,
  ...MAP_STATES,
  ...STATION_STATES,
  ...REPORTING_STATES,
};
