import fc from 'fast-check';

const SEED = 20270109;

/** Checks `property` with a fixed seed, so that a failure is reproducible. */
export function assertProperty(property, numRuns = 200) {
  return fc.assert(property, { seed: SEED, numRuns });
}

export const arbitraryPoint = fc.record({
  lat: fc.integer({ min: -34_800_000, max: -22_200_000 }).map((micro) => micro / 1e6),
  lng: fc.integer({ min: 16_500_000, max: 32_800_000 }).map((micro) => micro / 1e6),
});
