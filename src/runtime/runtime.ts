import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { StateStorage } from 'zustand/middleware';

import { MS_PER_SECOND } from '../../domain/time';
import type { ApiClient } from '../api/client';
import { synchronizeStoredWrite } from '../cache/synchronize-write';
import { createOutbox, type Outbox } from '../outbox/outbox';
import type { Services } from '../services/services';
import { openStores, type Stores } from '../store/stores';
import { resumeErasure } from './erase-device';
import { createServerClock, type ServerClock } from './server-clock';

const UNREACHABLE_REFETCH_INTERVAL_MS = 30 * MS_PER_SECOND;

/** The app without its screens. It imports nothing from React Native, so it also runs on Node. */
export type Runtime = {
  services: Services;
  stores: Stores;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  clock: ServerClock;
  createId(): string;
};

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The persisted cache holds the data, so an unused query holds nothing worth keeping.
        gcTime: 0,
        retry: false,
        refetchInterval: ({ state }) => (state.error ? UNREACHABLE_REFETCH_INTERVAL_MS : false),
      },
    },
  });
}

export async function createRuntime(
  services: Services,
  storage: StateStorage,
  createId: () => string,
): Promise<Runtime> {
  const stores = await openStores(storage, createId());
  const clock = createServerClock(stores.serverConfig);
  const queryClient = createQueryClient();
  const api = services.createApiClient({
    getDeviceId: () => stores.settings.getState().deviceId,
    onServerTime: clock.synchronize,
  });
  const outbox = createOutbox({
    store: stores.outbox,
    api,
    clock,
    createId,
    isOnline: () => onlineManager.isOnline(),
    onStored: (write) => void synchronizeStoredWrite({ api, stores, queryClient }, write),
  });
  const runtime = { services, stores, api, queryClient, outbox, clock, createId };
  await resumeErasure(runtime);
  return runtime;
}
