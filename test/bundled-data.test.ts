import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { FileSource, PMTiles } from 'pmtiles';

import { MAJOR_BRANDS } from '../domain/brands';
import { isInSouthAfrica } from '../domain/country';
import otherTownNames from '../scripts/assets/data/other-town-names.json';
import towns from '../server/towns/data/towns.json';
import { MIN_ZOOM } from '../src/components/map/camera';
import { createBaseStyle } from '../src/components/map/style/base-style';
import { FONT_STACKS, GLYPH_RANGES } from '../src/components/map/style/bundled-data';
import { createFeatureLayers, FEATURE_SOURCE_ID } from '../src/components/map/style/feature-layers';
import { COLORS, type ThemeName } from '../src/theme/colors';

const MAP_DIRECTORY = path.join(__dirname, '../assets/map');

const tiles = new PMTiles(
  new FileSource(new File([readFileSync(path.join(MAP_DIRECTORY, 'tiles.pmtiles'))], 'tiles')),
);

/** Adds the source and the layers that a canvas adds to the base style. */
function createCompleteStyle(themeName: ThemeName) {
  const style = createBaseStyle(themeName, {
    tiles: 'file:///tiles',
    glyphDirectory: 'file:///glyphs',
  });
  const featureSource = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  return {
    ...style,
    sources: { ...style.sources, [FEATURE_SOURCE_ID]: featureSource },
    layers: [...style.layers, ...createFeatureLayers(COLORS[themeName])],
  };
}

describe.each(['light', 'dark'] as const)('the %s map style', (themeName) => {
  const style = createCompleteStyle(themeName);

  test('is valid', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('draws exactly the source layers of the tiles', async () => {
    const { vector_layers: bundledLayers } = await tiles.getMetadata();
    const usedNames = style.layers.flatMap((layer) => layer['source-layer'] ?? []);

    expect(new Set(usedNames)).toEqual(new Set(bundledLayers.map(({ id }) => id)));
  });

  test('sets a bundled font on every symbol layer', () => {
    const usedFontStacks = style.layers
      .filter(({ type }) => type === 'symbol')
      .map(({ layout }) => layout['text-font']?.join(','));

    expect(new Set(usedFontStacks)).toEqual(new Set(FONT_STACKS));
  });
});

test('the tiles start at the lowest zoom level of the camera', async () => {
  expect((await tiles.getHeader()).minZoom).toBe(Math.floor(MIN_ZOOM));
});

describe('the glyphs', () => {
  const glyphPaths = FONT_STACKS.flatMap((font) =>
    GLYPH_RANGES.map((range) => `${font}/${range}.pbf`),
  );

  function isInBundledRange(character: string) {
    const rangeStart = Math.floor(character.codePointAt(0) / 256) * 256;
    return GLYPH_RANGES.includes(`${rangeStart}-${rangeStart + 255}`);
  }

  test.each(glyphPaths)('include %s', (glyphPath) => {
    // The file of a range with no glyphs is under 100 bytes.
    expect(statSync(path.join(MAP_DIRECTORY, 'glyphs', glyphPath)).size).toBeGreaterThan(1000);
  });

  test('cover every town name and brand caption', () => {
    const labels = [...towns.map(({ name }) => name), ...MAJOR_BRANDS];

    expect(labels.filter((label) => ![...label].every(isInBundledRange))).toEqual([]);
  });
});

describe('the towns', () => {
  test('are all in South Africa', () => {
    expect(towns.filter((town) => !isInSouthAfrica(town))).toEqual([]);
  });

  test('are in nine provinces', () => {
    expect(new Set(towns.map(({ province }) => province)).size).toBe(9);
  });

  test('are unique by name and province', () => {
    const labels = towns.map(({ name, province }) => `${name}, ${province}`);

    expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
  });

  test('have every entry of the table of other names', () => {
    const entries = towns
      .filter(({ otherNames }) => otherNames.length > 0)
      .map(({ name, otherNames }) => [name, otherNames]);

    expect(Object.fromEntries(entries)).toEqual(otherTownNames);
  });

  test.each([
    ['Port Elizabeth', 'Gqeberha'],
    ['Grahamstown', 'Makhanda'],
    ['Nelspruit', 'Mbombela'],
    ['Pietersburg', 'Polokwane'],
    ['Witbank', 'eMalahleni'],
  ])('list %s only under its present name, %s', (formerName, presentName) => {
    const matches = towns.filter(({ name, otherNames }) =>
      [name, ...otherNames].includes(formerName),
    );

    expect(matches.map(({ name }) => name)).toEqual([presentName]);
  });

  test.each([
    ['Sandton', 'Gauteng'],
    ['Khayelitsha', 'Western Cape'],
    ['Umhlanga', 'KwaZulu-Natal'],
    ['Three Sisters', 'Northern Cape'],
    ['Matatiele', 'Eastern Cape'],
    ['Burgersfort', 'Limpopo'],
  ])('include %s, %s', (name, province) => {
    expect(towns).toContainEqual(expect.objectContaining({ name, province }));
  });
});
