import type { RequestHandler } from 'express';

import type { ConfigReply } from '../../domain/contract';
import type { ServerContext } from '../context';
import { defineStatement } from '../db/statement';
import { sendReply } from '../http/reply';

const selectAnyStation = defineStatement<object, object>('SELECT 1 FROM stations LIMIT 1');

export function createHealthHandler({ database, clock }: ServerContext): RequestHandler {
  return (_request, response) => {
    selectAnyStation(database).get({});
    sendReply(response, clock, {});
  };
}

export function createConfigHandler({ clock, priceRange }: ServerContext): RequestHandler {
  return (_request, response) => sendReply<ConfigReply>(response, clock, priceRange);
}
