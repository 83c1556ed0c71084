import type { ApiClient, ApiSession } from '../api/client';
import type { LocationService } from './location';
import type { Notifier } from './notifier';

/** What an entry point passes to `startApp`. */
export type Services = {
  createApiClient(session: ApiSession): ApiClient;
  location: LocationService;
  notifier?: Notifier;
};
