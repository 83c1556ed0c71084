import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';

const routes = require.context('../app', true, /\.tsx$/);

/** Registers the app's root component. An entry point calls it once. */
export function startApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
