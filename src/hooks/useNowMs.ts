import { useStore } from 'zustand';

import { useRuntime } from '../runtime/RuntimeProvider';
import { useStoreValue } from './useStoreValue';

/** Returns the server's time, and re-renders as it advances. */
export function useNowMs(): number {
  return useStore(useRuntime().clock.renderTime, ({ nowMs }) => nowMs);
}

/** Returns the same instant on the device's clock, which is the one that stamps a fix. */
export function useDeviceNowMs(): number {
  return useNowMs() - useStoreValue('serverConfig', 'clockOffsetMs');
}
