import type { Stores } from './stores';

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export function subscribeToStorageChanges(_stores: Stores): () => void {
  return () => undefined;
}
