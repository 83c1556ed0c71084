import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { Coordinates } from '../../domain/geo';

export const EXTRACTED_ASSET = new File(Paths.cache, 'extracted-asset');

/** Makes expo-asset extract every asset to EXTRACTED_ASSET, in Jest's in-memory file system. */
export function mockAssetExtraction() {
  EXTRACTED_ASSET.write('asset content');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
    return Object.assign(this, { downloaded: true, localUri: EXTRACTED_ASSET.uri });
  });
}

export async function waitForMap() {
  await screen.findByRole('button', { name: 'Zoom in' });
}

export function getStationFeature(stationId: string) {
  const { features } = screen.getByTestId('GeoJSONSource').props.data;
  return features.find(({ properties }) => properties.stationId === stationId);
}

async function fireMapEvent(testId: string, eventName: string, { lat, lng }: Coordinates) {
  const nativeEvent = { lngLat: [lng, lat], point: [100, 200] };
  await act(async () => fireEvent(screen.getByTestId(testId), eventName, { nativeEvent }));
}

export const pressMap = (position: Coordinates) => fireMapEvent('Map', 'press', position);
export const dragPin = (position: Coordinates) =>
  fireMapEvent('ViewAnnotation', 'dragEnd', position);
