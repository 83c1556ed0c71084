import { useStore, type StoreApi } from 'zustand';

import { useRuntime } from '../runtime/RuntimeProvider';
import type { StoreStates } from '../store/stores';

/** Subscribes to one field of one store: `useStoreValue('settings', 'fuelType')`. */
export function useStoreValue<Name extends keyof StoreStates, Key extends keyof StoreStates[Name]>(
  storeName: Name,
  key: Key,
): StoreStates[Name][Key] {
  const store = useRuntime().stores[storeName] as StoreApi<StoreStates[Name]>;
  return useStore(store, (state) => state[key]);
}
