import { Router } from 'express';

import type { NearestTownReply, TownSearchReply } from '../../domain/contract';
import type { ServerContext } from '../context';
import { sendReply } from '../http/reply';
import { parseInput } from '../parse-input';
import { coordinatesTextSchema, searchQuerySchema } from '../text-schemas';
import { buildTownSearchIndex, searchTowns } from './town-search';
import { findNearestTown } from './towns';

export function createTownRouter({ clock, towns }: ServerContext): Router {
  const searchIndex = buildTownSearchIndex(towns);
  const router = Router();

  router.get('/towns', (request, response) => {
    const { q } = parseInput(searchQuerySchema, request.query);
    sendReply<TownSearchReply>(response, clock, { towns: searchTowns(searchIndex, q) });
  });

  router.get('/town', (request, response) => {
    const point = parseInput(coordinatesTextSchema, request.query);
    sendReply<NearestTownReply>(response, clock, { town: findNearestTown(towns, point) });
  });

  return router;
}
