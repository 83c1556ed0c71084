import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { isInSouthAfrica } from '../../domain/country';
import { MS_PER_SECOND } from '../../domain/time';
import { raceWithTimeout } from '../utils/timeout';
import type { LocationResult, LocationService } from './location';

const FIX_TIMEOUT_MS = 10 * MS_PER_SECOND;

// Values of a browser's GeolocationPositionError.code. Native error codes are strings.
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

/** Without `maximumAge`, which phones ignore, a browser caches its first fix indefinitely. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

function toLocationResult(
  status: 'current' | 'lastKnown',
  { coords, timestamp }: Location.LocationObject,
): LocationResult {
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMetres: coords.accuracy,
    timestampMs: timestamp,
  };
  return isInSouthAfrica(fix) ? { status, fix } : { status: 'abroad' };
}

async function requestPermission(): Promise<boolean> {
  // A browser prompts during the position request, which is the call that has a timeout.
  return Platform.OS === 'web' || (await Location.requestForegroundPermissionsAsync()).granted;
}

async function readLastKnownFix(): Promise<LocationResult> {
  const position = await Location.getLastKnownPositionAsync().catch(() => null);
  return position ? toLocationResult('lastKnown', position) : { status: 'timedOut' };
}

async function requestFix(): Promise<LocationResult> {
  try {
    if (!(await requestPermission())) {
      // iOS reports the permission as denied while Location Services is off.
      return { status: (await Location.hasServicesEnabledAsync()) ? 'denied' : 'disabled' };
    }
    const positionRequest = Location.getCurrentPositionAsync(FIX_OPTIONS);
    const position = await raceWithTimeout(positionRequest, FIX_TIMEOUT_MS);
    return position ? toLocationResult('current', position) : await readLastKnownFix();
  } catch (error) {
    const { code } = error as { code?: number | string };
    if (code === PERMISSION_DENIED) return { status: 'denied' };
    if (code === POSITION_UNAVAILABLE || !(await Location.hasServicesEnabledAsync())) {
      return { status: 'disabled' };
    }
    return readLastKnownFix();
  }
}

export const deviceLocation: LocationService = { requestFix };
