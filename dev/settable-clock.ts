import type { Clock } from '../domain/time';

export type SettableClock = Clock & {
  setNowMs(nowMs: number): void;
  advanceMs(durationMs: number): void;
};

/** Creates a clock that is frozen at `initialMs` until it is set or advanced. */
export function createSettableClock(initialMs: number): SettableClock {
  let currentMs = initialMs;
  return {
    getNowMs: () => currentMs,
    setNowMs: (nowMs) => {
      currentMs = nowMs;
    },
    advanceMs: (durationMs) => {
      currentMs += durationMs;
    },
  };
}
