import { Router } from 'express';
import { z } from 'zod';

import {
  fuelTypeSchema,
  newStationSchema,
  type StationDetailReply,
  type StationReply,
  type StationSearchReply,
} from '../../domain/contract';
import { DEFAULT_FUEL_TYPE } from '../../domain/fuel';
import { toIsoTimestamp } from '../../domain/time';
import type { EnqueueWrite } from '../db/write-queue';
import { sendJson, sendReply } from '../http/reply';
import { getDeviceId, parseIdParameter, requireDeviceId } from '../http/request';
import { getWriteStatus } from '../idempotency';
import { parseInput } from '../parse-input';
import { serializeListingsReply } from '../prices/listings';
import { createNationalMedianCache } from '../prices/national-medians';
import { coordinatesTextSchema, searchQuerySchema } from '../text-schemas';
import { addStation, type StationContext } from './add-station';
import { parseArea } from './area-query';
import { searchStations } from './search-stations';
import { getStationDetail } from './station-detail';

const listingsQuerySchema = z.object({ fuelType: fuelTypeSchema });
const detailQuerySchema = z.object({ fuelType: fuelTypeSchema.default(DEFAULT_FUEL_TYPE) });

export function createStationRouter(context: StationContext, enqueueWrite: EnqueueWrite): Router {
  const { database, clock } = context;
  const { getNationalMedians } = createNationalMedianCache(context);
  const router = Router();

  router.get('/', ({ query }, response) => {
    const { fuelType } = parseInput(listingsQuerySchema, query);
    const listingsQuery = { ...parseArea(query), fuelType };
    const now = toIsoTimestamp(clock.getNowMs());
    const nationalMedians = getNationalMedians();
    sendJson(response, serializeListingsReply(database, listingsQuery, { now, nationalMedians }));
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

  router.post('/', async (request, response) => {
    const deviceId = requireDeviceId(response);
    const newStation = parseInput(newStationSchema, request.body);
    const result = await enqueueWrite(() => addStation(context, deviceId, newStation));
    response.status(getWriteStatus(result));
    sendReply<StationReply>(response, clock, { station: result.resource });
  });

  return router;
}
