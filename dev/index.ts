// The development entry point: the real app, with stand-ins passed in.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createHttpApiClient } from '../src/api/http-client';
import { deviceLocation } from '../src/services/device-location';
import { startApp } from '../src/start-app';
import { createFallbackLocation } from './fallback-location';
import { createLocalNotifier } from './local-notifier';

// The API listens on the machine that serves the bundle.
const hostname =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiOrigin = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
const notifier = createLocalNotifier();

startApp({
  createApiClient: (session) => createHttpApiClient(apiOrigin, session),
  notifier,
  location: createFallbackLocation(deviceLocation, () =>
    notifier.emit({
      title: 'Development',
      body: "you're placed in Johannesburg, as your own location is unavailable or abroad.",
    }),
  ),
});
