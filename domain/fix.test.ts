import { NOW_MS } from '../test/support/builders';
import { alignToDeviceClock } from './fix';
import { MS_PER_HOUR } from './time';

const FAST_DEVICE_NOW_MS = NOW_MS + MS_PER_HOUR;

test.each([
  ['satellite time', NOW_MS],
  ["the device's time", FAST_DEVICE_NOW_MS],
])(
  'on a device that is an hour fast, a fix stamped with %s keeps its age',
  (_clock, clockNowMs) => {
    const fix = alignToDeviceClock(
      { timestampMs: clockNowMs - 5000 },
      FAST_DEVICE_NOW_MS,
      -MS_PER_HOUR,
    );
    expect(FAST_DEVICE_NOW_MS - fix.timestampMs).toBe(5000);
  },
);
