import { type Response, Router } from 'express';

import {
  newConfirmationSchema,
  newReportSchema,
  type Report,
  type ReportReply,
} from '../../domain/contract';
import { confirmReport } from '../confirmations/confirm-report';
import type { EnqueueWrite } from '../db/write-queue';
import { sendReply } from '../http/reply';
import { parseIdParameter, requireDeviceId } from '../http/request';
import { getWriteStatus, type WriteResult } from '../idempotency';
import { parseInput } from '../parse-input';
import { addReport, type ReportContext } from './add-report';
import { deleteOwnReport } from './delete-report';

export function createReportRouter(context: ReportContext, enqueueWrite: EnqueueWrite): Router {
  const router = Router();

  function sendReport(response: Response, result: WriteResult<Report>): void {
    response.status(getWriteStatus(result));
    sendReply<ReportReply>(response, context.clock, { report: result.resource });
  }

  router.post('/', async (request, response) => {
    const deviceId = requireDeviceId(response);
    const newReport = parseInput(newReportSchema, request.body);
    sendReport(response, await enqueueWrite(() => addReport(context, deviceId, newReport)));
  });

  router.post('/:id/confirmations', async (request, response) => {
    const deviceId = requireDeviceId(response);
    const reportId = parseIdParameter(request);
    const { id } = parseInput(newConfirmationSchema, request.body);
    const result = await enqueueWrite(() => confirmReport(context, deviceId, { id, reportId }));
    sendReport(response, result);
  });

  router.delete('/:id', async (request, response) => {
    const deviceId = requireDeviceId(response);
    const reportId = parseIdParameter(request);
    await enqueueWrite(() => deleteOwnReport(context, deviceId, reportId));
    response.status(204).end();
  });

  return router;
}
