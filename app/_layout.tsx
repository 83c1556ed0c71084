import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { AppShell } from '../src/components/navigation/AppShell';
import { RuntimeProvider } from '../src/runtime/RuntimeProvider';
import { FONTS } from '../src/theme/fonts';

export { CrashScreen as ErrorBoundary } from '../src/components/status/CrashScreen';

/** Puts the tabs beneath a screen that a link opens, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  // If a font fails to load, the app is still usable in the system's font.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return <RuntimeProvider>{(areFontsLoaded || fontError) && <AppShell />}</RuntimeProvider>;
}
