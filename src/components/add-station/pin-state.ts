import { isInSouthAfrica } from '../../../domain/country';
import { isGoodFix, isRecentFix, type Fix } from '../../../domain/fix';
import type { Coordinates } from '../../../domain/geo';
import { REFUSAL_MESSAGES } from '../../../domain/refusal';
import type { Settings } from '../../store/settings';

type PinSources = { placedPin: Coordinates | null; fix: Fix | null; town: Settings['centre'] };

/** `problem` says why the station cannot be saved at `pin`. */
export type PinState = { pin: Coordinates; problem: string | null };

/** Only a pin that the driver placed, or a good fix, locates a new station. */
export function derivePinState(
  { placedPin, fix, town }: PinSources,
  deviceNowMs: number,
): PinState | null {
  if (placedPin) {
    const problem = isInSouthAfrica(placedPin) ? null : REFUSAL_MESSAGES.outside_country;
    return { pin: placedPin, problem };
  }
  if (fix) {
    const defect = isRecentFix(fix, deviceNowMs) ? 'too vague' : 'out of date';
    const problem = `Your location is ${defect}. Move the pin onto the station.`;
    return { pin: fix, problem: isGoodFix(fix, deviceNowMs) ? null : problem };
  }
  if (town) {
    const problem = `The pin is at the centre of ${town.label}. Move it onto the station.`;
    return { pin: town, problem };
  }
  return null;
}
