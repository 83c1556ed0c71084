import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../../domain/geo';

/** The URL holds no station name: a maps app may search for a name and find another station. */
function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat},${lng}`;
  return Platform.select({
    android: `geo:${destination}?q=${destination}`,
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}

/** Does not call `canOpenURL`, which on Android is false for any undeclared scheme. */
export async function openDirections(destination: Coordinates): Promise<void> {
  await Linking.openURL(buildDirectionsUrl(destination));
}
