import { buildCachedArea, buildListing } from '../../test/support/builders';
import { addCachedArea, AREA_CACHE_STORE, MAX_STORED_AREA_BYTES } from './area-cache';

const addAreas = (areas) => areas.reduce(addCachedArea, { entries: [] });

function buildDistinctAreas(areaCount, listings = []) {
  return Array.from({ length: areaCount }, (_, index) =>
    buildCachedArea({ centre: { lat: -26, lng: 18 + index }, listings }),
  );
}

test('a new area evicts the areas that it contains', () => {
  const wide = buildCachedArea({ radiusKm: 201 });
  expect(addAreas([buildCachedArea(), wide]).entries).toEqual([wide]);
});

test('a truncated area evicts nothing', () => {
  const truncated = buildCachedArea({ radiusKm: 201, truncated: true });
  expect(addAreas([buildCachedArea(), truncated]).entries).toHaveLength(2);
});

test('only the newest twelve circles are kept', () => {
  const areas = buildDistinctAreas(14);
  expect(addAreas(areas).entries).toEqual(areas.slice(2).reverse());
});

test('the stored value holds the newest areas that fit the byte limit', () => {
  const listings = Array(600).fill(buildListing({ name: 'ṱ'.repeat(80) }));
  const areas = buildDistinctAreas(6, listings);

  const stored = AREA_CACHE_STORE.partialize(addAreas(areas));

  expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(MAX_STORED_AREA_BYTES);
  expect(stored.entries.map(({ area }) => area)).toEqual([areas[5].area, areas[4].area]);
});
