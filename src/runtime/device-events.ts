import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { MS_PER_SECOND } from '../../domain/time';
import { subscribeToStorageChanges } from '../store/storage-changes';
import type { Runtime } from './runtime';

const CLOCK_TICK_INTERVAL_MS = 30 * MS_PER_SECOND;

/** Connects `runtime` to connectivity, foreground and clock events. Returns the disconnection. */
export function subscribeToDeviceEvents({ outbox, clock, stores }: Runtime): () => void {
  // By default, NetInfo tests reachability against a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // NetInfo also calls a new listener with the current state, which flushes the outbox at start.
  let wasConnected = false;
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    onlineManager.setOnline(isConnected);
    if (isConnected && !wasConnected) void outbox.flush();
    wasConnected = isConnected;
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    clock.tick();
    // iOS delivers no connectivity events to an app in the background.
    void NetInfo.refresh();
    void outbox.flush();
  });

  const tickTimer = setInterval(clock.tick, CLOCK_TICK_INTERVAL_MS);
  const unsubscribeFromStorage = subscribeToStorageChanges(stores);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(tickTimer);
    unsubscribeFromStorage();
    outbox.stop();
  };
}
