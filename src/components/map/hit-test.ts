import { computeDistanceKm } from '../../../domain/geo';
import { compareByDistance } from '../../../domain/ranking';
import type { MapController, MapPress } from './canvas/types';
import { toCoordinates, type LngLat } from './geometry';
import type { StationFeature } from './features';
import { PRICE_PINS_LAYER_ID, STATION_DOTS_LAYER_ID } from './style/feature-layers';

/** A price pin is a 44 px target already, and a dot needs this margin to become one. */
const PIN_MARGIN_PX = 1;
const DOT_MARGIN_PX = 22;

/** Returns the station whose price pin was pressed, or else the one with the nearest dot. */
export async function findPressedStationId(
  map: MapController,
  { position, pixel: [x, y] }: MapPress,
): Promise<string | null> {
  async function findNearestId(layerId: string, marginPx: number): Promise<string | null> {
    const features = (await map.queryFeatures(layerId, [
      [x - marginPx, y - marginPx],
      [x + marginPx, y + marginPx],
    ])) as StationFeature[];
    const [nearest] = features
      .map(({ geometry, properties }) => ({
        stationId: properties.stationId,
        distanceKm: computeDistanceKm(position, toCoordinates(geometry.coordinates as LngLat)),
      }))
      .sort(compareByDistance);
    return nearest?.stationId ?? null;
  }

  const pinStationId = await findNearestId(PRICE_PINS_LAYER_ID, PIN_MARGIN_PX);
  return pinStationId ?? findNearestId(STATION_DOTS_LAYER_ID, DOT_MARGIN_PX);
}
