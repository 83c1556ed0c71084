import type { StateStorage } from 'zustand/middleware';

import { AREA_CACHE_STORE, type AreaCacheState } from './area-cache';
import { OUTBOX_STORE, type OutboxState } from './outbox';
import { openPersistedStore, type PersistedStore } from './persisted-store';
import { POSITION_STORE, type PositionState } from './position';
import { REPORT_CACHE_STORE, type ReportCacheState } from './report-cache';
import { SERVER_CONFIG_STORE, type ServerConfigState } from './server-config';
import { defineSettingsStore, type Settings } from './settings';

export type StoreStates = {
  settings: Settings;
  position: PositionState;
  serverConfig: ServerConfigState;
  areaCache: AreaCacheState;
  reportCache: ReportCacheState;
  outbox: OutboxState;
};

/** Each store has its own storage key, so a failed write of a cache cannot affect the outbox. */
export type Stores = { [Name in keyof StoreStates]: PersistedStore<StoreStates[Name]> };

/** `initialDeviceId` is used on the first launch only. */
export async function openStores(storage: StateStorage, initialDeviceId: string): Promise<Stores> {
  const [settings, position, serverConfig, areaCache, reportCache, outbox] = await Promise.all([
    openPersistedStore(storage, defineSettingsStore(initialDeviceId)),
    openPersistedStore(storage, POSITION_STORE),
    openPersistedStore(storage, SERVER_CONFIG_STORE),
    openPersistedStore(storage, AREA_CACHE_STORE),
    openPersistedStore(storage, REPORT_CACHE_STORE),
    openPersistedStore(storage, OUTBOX_STORE),
  ]);
  if (settings.getState().deviceId === initialDeviceId) {
    // A store is written only when it changes, and the ID must be stored before a request uses it.
    await settings.setState({ deviceId: initialDeviceId });
  }
  return { settings, position, serverConfig, areaCache, reportCache, outbox };
}
