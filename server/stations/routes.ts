import { Router } from 'express';
import { z } from 'zod';

import {
  fuelTypeSchema,
  type ListingsReply,
  newStationSchema,
  type StationDetailReply,
  type StationReply,
  type StationSearchReply,
} from '../../domain/contract';
import { DEFAULT_FUEL_TYPE } from '../../domain/fuel';
import { toIsoTimestamp } from '../../domain/time';
import { sendJson, sendReply } from '../http/reply';
import { getDeviceId, parseIdParameter, requireDeviceId } from '../http/request';
import { getWriteStatus } from '../idempotency';
import { parseInput } from '../parse-input';
import { findListings } from '../prices/listings';
import { createNationalMedianCache } from '../prices/national-medians';
import { coordinatesTextSchema, searchQuerySchema } from '../text-schemas';
import { addStation, type StationContext } from './add-station';
import { parseArea } from './area-query';
import { searchStations } from './search-stations';
import { getStationDetail } from './station-detail';

const listingsQuerySchema = z.object({ fuelType: fuelTypeSchema });
const detailQuerySchema = z.object({ fuelType: fuelTypeSchema.default(DEFAULT_FUEL_TYPE) });

/** Embeds `listingsJson` in the reply as it is, because parsing it would dominate the request. */
function serializeListingsReply(
  listingsJson: Buffer,
  otherFields: Omit<ListingsReply, 'listings'>,
): Buffer {
  const unclosedObject = JSON.stringify(otherFields).slice(0, -1);
  return Buffer.concat([
    Buffer.from(`${unclosedObject},"listings":`),
    listingsJson,
    Buffer.from('}'),
  ]);
}

export function createStationRouter(context: StationContext): Router {
  const { database, clock } = context;
  const { getNationalMedians } = createNationalMedianCache(context);
  const router = Router();

  router.get('/', ({ query }, response) => {
    const { fuelType } = parseInput(listingsQuerySchema, query);
    const { listingsJson, truncated } = findListings(database, fuelType, parseArea(query));
    const now = toIsoTimestamp(clock.getNowMs());
    const nationalMedians = getNationalMedians();
    sendJson(response, serializeListingsReply(listingsJson, { now, nationalMedians, truncated }));
  });

  router.get('/search', ({ query }, response) => {
    const { q } = parseInput(searchQuerySchema, query);
    const hasOrigin = 'lat' in query || 'lng' in query;
    const origin = hasOrigin ? parseInput(coordinatesTextSchema, query) : null;
    const stations = searchStations(database, q, origin);
    sendReply<StationSearchReply>(response, clock, { stations });
  });

  router.get('/:id', (request, response) => {
    const stationId = parseIdParameter(request);
    const { fuelType } = parseInput(detailQuerySchema, request.query);
    sendReply<StationDetailReply>(response, clock, {
      ...getStationDetail(database, getDeviceId(response), { stationId, fuelType }),
      nationalMedians: getNationalMedians(),
    });
  });

  router.post('/', (request, response) => {
    const deviceId = requireDeviceId(response);
    const result = addStation(context, deviceId, parseInput(newStationSchema, request.body));
    response.status(getWriteStatus(result));
    sendReply<StationReply>(response, clock, { station: result.resource });
  });

  return router;
}
