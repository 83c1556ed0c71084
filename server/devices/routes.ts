import { Router } from 'express';
import { z } from 'zod';

import type { OwnReportsReply } from '../../domain/contract';
import type { StorageContext } from '../context';
import type { EnqueueWrite } from '../db/write-queue';
import { sendReply } from '../http/reply';
import { requireDeviceId } from '../http/request';
import { parseInput } from '../parse-input';
import { eraseDevice } from './erase-device';
import { cursorSchema, listOwnReports } from './own-reports';

const ownReportsQuerySchema = z.object({ cursor: cursorSchema.optional() });

export function createDeviceRouter(
  { database, clock }: StorageContext,
  enqueueWrite: EnqueueWrite,
): Router {
  const router = Router();

  router.get('/reports', (request, response) => {
    const deviceId = requireDeviceId(response);
    const { cursor } = parseInput(ownReportsQuerySchema, request.query);
    sendReply<OwnReportsReply>(response, clock, listOwnReports(database, deviceId, cursor));
  });

  router.delete('/', async (_request, response) => {
    await eraseDevice(database, enqueueWrite, requireDeviceId(response));
    response.status(204).end();
  });

  return router;
}
