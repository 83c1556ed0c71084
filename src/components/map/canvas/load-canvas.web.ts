import { BROWSER_ASSET_URLS } from './browser-assets';
import type { LoadedCanvas } from './types';

/** The dynamic import keeps maplibre-gl out of the first screen's bundle. */
export async function loadCanvas(): Promise<LoadedCanvas> {
  const { MapCanvas } = await import('./MapCanvas');
  return { MapCanvas, assetUrls: BROWSER_ASSET_URLS };
}
