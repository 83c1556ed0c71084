import type { LocationService } from '../src/services/location';
import { JOHANNESBURG } from './coordinates';

/** Wraps `location` to answer with Johannesburg when it has no fix. A denial passes through. */
export function createFallbackLocation(
  location: LocationService,
  onFallback: () => void,
): LocationService {
  return {
    requestFix: async () => {
      const result = await location.requestFix();
      if ('fix' in result || result.status === 'denied') return result;
      onFallback();
      return {
        status: 'current',
        fix: { ...JOHANNESBURG, accuracyMetres: 10, timestampMs: Date.now() },
      };
    },
  };
}
