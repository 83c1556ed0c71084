/** Returns the server's origin, which a phone build takes from `EXPO_PUBLIC_API_URL`. */
export function getApiOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!address.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS origin, but it is "${address}"`);
  }
  return new URL(address).origin;
}
