import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { FONT_STACKS, GLYPH_RANGES } from '../../src/components/map/style/bundled-data';
import { pressControl, setConnected, setUpPhone } from '../app/harness';
import { EXTRACTED_ASSET, mockAssetExtraction } from './map-driver';

const phone = setUpPhone();

beforeEach(() => {
  mockAssetExtraction();
});

async function findMapStyle() {
  return (await screen.findByTestId('Map')).props.mapStyle;
}

test('reads the tiles from the extracted file', async () => {
  await phone.launchApp('/map');

  expect((await findMapStyle()).sources.tiles.url).toBe(`pmtiles://${EXTRACTED_ASSET.uri}`);
});

test('copies every glyph range to the path that the style requests', async () => {
  await phone.launchApp('/map');

  const { glyphs } = await findMapStyle();
  const glyphUrls = FONT_STACKS.flatMap((font) =>
    GLYPH_RANGES.map((range) => glyphs.replace('{fontstack}', font).replace('{range}', range)),
  );
  expect(glyphUrls.filter((url) => !new File(url).exists)).toEqual([]);
});

test('loads with no network', async () => {
  await phone.launchApp();
  await setConnected(false);

  await pressControl('Map', 'link');

  expect(await screen.findByTestId('Map')).toBeOnTheScreen();
});

test('loads on "Try again" after the glyphs could not be copied', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
  await phone.launchApp('/map');
  await screen.findByText(/The map couldn't be shown/);

  await pressControl('Try again');

  expect(await screen.findByTestId('Map')).toBeOnTheScreen();
});

test('says so when MapLibre cannot load the style', async () => {
  await phone.launchApp('/map');

  fireEvent(await screen.findByTestId('Map'), 'didFailLoadingMap');

  expect(screen.getByText(/The map couldn't be shown/)).toBeOnTheScreen();
});
