import { Asset } from 'expo-asset';

import type { AssetUrls } from '../style/base-style';
import { GLYPH_MODULES, PRICE_PIN_MODULE, TILES_MODULE } from './asset-modules';

function resolveAssetUrl(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, window.location.href).href;
}

export const PRICE_PIN_URL = resolveAssetUrl(PRICE_PIN_MODULE);

export const BROWSER_ASSET_URLS: AssetUrls = {
  tiles: resolveAssetUrl(TILES_MODULE),
  glyphDirectory: 'glyphs://bundled',
};

const GLYPH_URLS = new Map(
  Object.entries(GLYPH_MODULES).map(([glyphPath, assetModule]) => [
    `${BROWSER_ASSET_URLS.glyphDirectory}/${glyphPath}`,
    resolveAssetUrl(assetModule),
  ]),
);

/** An export renames assets, so each glyph request is redirected to its exported file. */
export function redirectGlyphRequest(url: string): { url: string } {
  return { url: GLYPH_URLS.get(url) ?? url };
}
