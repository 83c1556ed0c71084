import type { Clock } from '../domain/time';

export const systemClock: Clock = { getNowMs: () => Date.now() };
