/** A secure context is HTTPS, or a loopback address whose traffic never leaves the machine. */
export function getApiOrigin(): string {
  if (!window.isSecureContext) {
    throw new Error(`The page's origin must be HTTPS, but it is ${window.location.origin}`);
  }
  return window.location.origin;
}
