import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '../../domain/time';
import type { Stores } from '../store/stores';

/** The server's time, estimated from the device's clock and the offset of the latest reply. */
export type ServerClock = Clock & {
  /** The time that screens render with. It changes only on `tick` and `synchronize`. */
  renderTime: StoreApi<{ nowMs: number }>;
  tick(): void;
  synchronize(serverNowMs: number): void;
};

export function createServerClock(serverConfig: Stores['serverConfig']): ServerClock {
  const getNowMs = (): number => Date.now() + serverConfig.getState().clockOffsetMs;
  const renderTime = createStore(() => ({ nowMs: getNowMs() }));
  return {
    getNowMs,
    renderTime,
    tick: () => renderTime.setState({ nowMs: getNowMs() }),
    synchronize: (serverNowMs) => {
      serverConfig.setState({ clockOffsetMs: serverNowMs - Date.now() });
      renderTime.setState({ nowMs: serverNowMs });
    },
  };
}
