import type { Stores } from './stores';

/** Reloads what another tab stored, so that no tab overwrites a queued write or a new device ID. */
export function subscribeToStorageChanges({ settings, position, outbox }: Stores): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    const store = [settings, position, outbox].find(
      ({ persist }) => persist.getOptions().name === key,
    );
    void store?.persist.rehydrate();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
