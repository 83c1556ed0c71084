import { PRICE_DATA_KEY } from '../cache/queries';
import { clearCaches } from '../cache/update-cache';
import { POSITION_STORE } from '../store/position';
import type { Runtime } from './runtime';

async function resetLocalData({ stores, queryClient, clock, createId }: Runtime): Promise<void> {
  const cancellation = queryClient.cancelQueries({ queryKey: [PRICE_DATA_KEY] });
  clearCaches(stores);
  await Promise.all([
    cancellation,
    // A new ID has no reports, so the empty list is current.
    stores.reportCache.setState({ ownReportsFetchedAtMs: clock.getNowMs() }),
    stores.outbox.setState({ merges: [] }),
    stores.position.setState(POSITION_STORE.initialState),
    stores.settings.setState({ deviceId: createId(), centre: null, lastReportedFuelType: null }),
  ]);
}

/**
 * Deletes all of this device's data. The old ID moves from the settings into the queued erasure,
 * which keeps it until the server acknowledges; every other request uses the new ID.
 */
export async function eraseDevice(runtime: Runtime): Promise<void> {
  await runtime.outbox.eraseDevice(runtime.stores.settings.getState().deviceId);
  await resetLocalData(runtime);
}

/** Completes an erasure whose process ended between the two steps of `eraseDevice`. */
export async function resumeErasure(runtime: Runtime): Promise<void> {
  const { deviceId } = runtime.stores.settings.getState();
  const { writes } = runtime.stores.outbox.getState();
  if (writes.some((write) => write.kind === 'erase' && write.deviceId === deviceId)) {
    await resetLocalData(runtime);
  }
}
