import { showToast } from '../ui/toast';

export const STORAGE_ERROR_MESSAGE =
  "Couldn't save that on this device. Free some space and try again.";

/** Handles a rejection from the outbox, which rejects only when the device cannot store a write. */
export function showStorageError(): void {
  showToast(STORAGE_ERROR_MESSAGE);
}
