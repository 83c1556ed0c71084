import { Router } from 'express';
import { z } from 'zod';

import type { OwnReportsReply } from '../../domain/contract';
import type { StorageContext } from '../context';
import { sendReply } from '../http/reply';
import { requireDeviceId } from '../http/request';
import { parseInput } from '../parse-input';
import { eraseDevice } from './erase-device';
import { cursorSchema, listOwnReports } from './own-reports';

const ownReportsQuerySchema = z.object({ cursor: cursorSchema.optional() });

export function createDeviceRouter({ database, clock }: StorageContext): Router {
  const router = Router();

  router.get('/reports', (request, response) => {
    const deviceId = requireDeviceId(response);
    const { cursor } = parseInput(ownReportsQuerySchema, request.query);
    sendReply<OwnReportsReply>(response, clock, listOwnReports(database, deviceId, cursor));
  });

  router.delete('/', (_request, response) => {
    eraseDevice(database, requireDeviceId(response));
    response.status(204).end();
  });

  return router;
}
