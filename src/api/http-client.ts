import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { roundCoordinates, type Area } from '../../domain/area';
import * as contract from '../../domain/contract';
import { refusalReplySchema } from '../../domain/refusal';
import { MS_PER_SECOND } from '../../domain/time';
import type { ApiClient, ApiSession } from './client';
import { RefusalError, UnreachableError } from './errors';

const REQUEST_TIMEOUT_MS = 10 * MS_PER_SECOND;

function toAreaParams(area: Area): Record<string, string | number> {
  return area.kind === 'circle'
    ? { lat: area.lat, lng: area.lng, radiusKm: area.radiusKm }
    : { bbox: [area.west, area.south, area.east, area.north].join(',') };
}

/** Only a 4xx in the contract's shape is a refusal: a captive portal can send any status. */
function createResponseError({ status, data }: AxiosResponse<unknown>): Error {
  const reply = refusalReplySchema.safeParse(data);
  return reply.success && status >= 400 && status < 500
    ? new RefusalError(reply.data.error)
    : new UnreachableError(`Unexpected response with status ${status}`);
}

export function createHttpApiClient(origin: string, session: ApiSession): ApiClient {
  async function sendRequest(
    config: AxiosRequestConfig,
    deviceId = session.getDeviceId(),
  ): Promise<AxiosResponse<unknown>> {
    try {
      return await axios.request({
        ...config,
        baseURL: origin + contract.API_BASE_PATH,
        headers: { [contract.DEVICE_ID_HEADER]: deviceId },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      });
    } catch (error) {
      // The axios error is not attached as `cause`, because its headers hold the device ID.
      throw new UnreachableError(`Request to ${config.url} failed: ${String(error)}`);
    }
  }

  async function requestJson<Reply extends { now: string }>(
    schema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    const response = await sendRequest(config);
    const reply = schema.safeParse(response.data);
    if (!reply.success) throw createResponseError(response);
    session.onServerTime(Date.parse(reply.data.now));
    return reply.data;
  }

  async function requestDeletion(url: string, deviceId?: string): Promise<void> {
    const response = await sendRequest({ method: 'DELETE', url }, deviceId);
    if (response.status !== 204) throw createResponseError(response);
  }

  return {
    getListings: (fuelType, area, signal) =>
      requestJson(contract.listingsReplySchema, {
        url: '/stations',
        params: { fuelType, ...toAreaParams(area) },
        signal,
      }),
    getStation: (id, fuelType, signal) =>
      requestJson(contract.stationDetailReplySchema, {
        url: `/stations/${encodeURIComponent(id)}`,
        params: { fuelType },
        signal,
      }),
    getOwnReports: (cursor, signal) =>
      requestJson(contract.ownReportsReplySchema, {
        url: '/me/reports',
        params: { cursor },
        signal,
      }),
    searchStations: (query, searchOrigin) =>
      requestJson(contract.stationSearchReplySchema, {
        url: '/stations/search',
        params: { q: query, ...(searchOrigin && roundCoordinates(searchOrigin)) },
      }),
    searchTowns: (query) =>
      requestJson(contract.townSearchReplySchema, { url: '/towns', params: { q: query } }),
    getNearestTown: (point) =>
      requestJson(contract.nearestTownReplySchema, {
        url: '/town',
        params: roundCoordinates(point),
      }),
    getConfig: () => requestJson(contract.configReplySchema, { url: '/config' }),
    addStation: (data) =>
      requestJson(contract.stationReplySchema, { method: 'POST', url: '/stations', data }),
    addReport: (data) =>
      requestJson(contract.reportReplySchema, { method: 'POST', url: '/reports', data }),
    confirmReport: (reportId, data) =>
      requestJson(contract.reportReplySchema, {
        method: 'POST',
        url: `/reports/${reportId}/confirmations`,
        data,
      }),
    deleteReport: (reportId) => requestDeletion(`/reports/${reportId}`),
    eraseDevice: (deviceId) => requestDeletion('/me', deviceId),
  };
}
