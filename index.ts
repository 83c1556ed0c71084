// First, because a schema reads zod's configuration when it is created.
import './src/configure-zod';

import { getApiOrigin } from './src/api/api-origin';
import { createHttpApiClient } from './src/api/http-client';
import { deviceLocation } from './src/services/device-location';
import { startApp } from './src/start-app';

startApp({
  createApiClient: (session) => createHttpApiClient(getApiOrigin(), session),
  location: deviceLocation,
});
