// Actions that change or reload the area that Home, List and Map show.
import type { Town } from '../../domain/contract';
import { alignToDeviceClock } from '../../domain/fix';
import type { BoundingBox } from '../../domain/geo';
import { createAreaQuery } from '../cache/queries';
import type { LocationResult } from '../services/location';
import type { Settings } from '../store/settings';
import type { Runtime } from './runtime';

/** Requests a fix. After a timeout, the fix of the previous search serves as the last known. */
export async function requestFix({ services, stores }: Runtime): Promise<LocationResult> {
  const result = await services.location.requestFix();
  if (result.status === 'current') {
    const { clockOffsetMs } = stores.serverConfig.getState();
    return { ...result, fix: alignToDeviceClock(result.fix, Date.now(), clockOffsetMs) };
  }
  const { lastFix } = stores.position.getState();
  return result.status === 'timedOut' && lastFix ? { status: 'lastKnown', fix: lastFix } : result;
}

/** Reloads the search circle, however recently it was loaded. */
export function reloadSearchArea(runtime: Runtime): void {
  const { centre, fuelType, radiusKm } = runtime.stores.settings.getState();
  const origin = centre ?? runtime.stores.position.getState().lastFix;
  if (!origin) return;
  const query = createAreaQuery(runtime, fuelType, { kind: 'circle', ...origin, radiusKm });
  void runtime.queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** Moves the search to the device's position. Without a fix, the search stays where it is. */
export async function searchNearDevice(runtime: Runtime): Promise<void> {
  const { settings, position } = runtime.stores;
  position.setState({ status: 'locating' });
  const result = await requestFix(runtime);
  // Choosing a town or a map area resets the status, and takes precedence over this request.
  if (position.getState().status !== 'locating') return;
  if (!('fix' in result)) {
    position.setState({ status: result.status });
    return;
  }
  position.setState({ status: result.status, lastFix: result.fix, searchedBox: null });
  settings.setState({ centre: null });
  reloadSearchArea(runtime);
}

export function searchAroundTown({ stores }: Runtime, { name, lat, lng }: Town): void {
  stores.position.setState({ status: 'idle', searchedBox: null });
  stores.settings.setState({ centre: { lat, lng, label: name } });
}

export function searchInBox({ stores }: Runtime, searchedBox: BoundingBox): void {
  stores.position.setState({ status: 'idle', searchedBox });
}

export function setSearchRadius({ stores }: Runtime, radiusKm: Settings['radiusKm']): void {
  stores.position.setState({ searchedBox: null });
  stores.settings.setState({ radiusKm });
}
