import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { ServicesContext } from '../services/ServicesContext';
import { subscribeToDeviceEvents } from './device-events';
import { createRuntime, type Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

/** Renders `children` once the device's stores are loaded. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = use(ServicesContext);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    if (!services) throw new Error('RuntimeProvider must be inside ServicesContext');
    createRuntime(services, AsyncStorage, randomUUID).then(setRuntime, setStartupError);
  }, [services]);

  useEffect(() => (runtime ? subscribeToDeviceEvents(runtime) : undefined), [runtime]);

  if (startupError) throw startupError;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
