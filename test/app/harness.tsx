import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { renderRouter } from 'expo-router/testing-library';

import { JOHANNESBURG } from '../../dev/coordinates';
import { createLocalNotifier } from '../../dev/local-notifier';
import { createSeeder, type Seeder } from '../../dev/seeder';
import { startTestServer, type TestServer } from '../../dev/test-server';
import { TEST_TOWNS } from '../../dev/test-towns';
import { createHttpApiClient } from '../../src/api/http-client';
import { hideToast } from '../../src/components/ui/toast';
import { deviceLocation } from '../../src/services/device-location';
import { ServicesContext } from '../../src/services/ServicesContext';

configure({ asyncUtilTimeout: 15_000 });

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

function mockDeviceInJohannesburg() {
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected: true });
    return () => networkListeners.delete(listener);
  });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => ({
    coords: { latitude: JOHANNESBURG.lat, longitude: JOHANNESBURG.lng, accuracy: 10 },
    timestamp: Date.now(),
  }));
}

/** Registers hooks that give each test a new server and a new install of the app. */
export function setUpPhone() {
  const phone = {
    server: undefined as TestServer,
    seeder: undefined as Seeder,
    notifier: createLocalNotifier(),

    async launchApp(initialUrl = '/') {
      const services = {
        createApiClient: (session) => createHttpApiClient(phone.server.origin, session),
        location: deviceLocation,
        notifier: phone.notifier,
      };
      renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
      // renderRouter installs fake timers, under which waiting would trip the request timeout.
      jest.useRealTimers();
      await screen.findAllByRole('button');
    },
  };

  beforeEach(async () => {
    // Replies from the real server update the screen at times that no `act` call can wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    mockDeviceInJohannesburg();
    hideToast();
    await AsyncStorage.clear();
    phone.server = await startTestServer();
    phone.seeder = createSeeder({ ...phone.server, towns: TEST_TOWNS });
  });

  afterEach(() => phone.server.close());

  return phone;
}

export async function setConnected(isConnected: boolean) {
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
