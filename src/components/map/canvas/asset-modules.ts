/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require. */
import type { GlyphPath } from '../style/bundled-data';

export const TILES_MODULE: number = require('../../../../assets/map/tiles.pmtiles');
export const PRICE_PIN_MODULE: number = require('../../../../assets/map/price-pin.png');

export const GLYPH_MODULES: Record<GlyphPath, number> = {
  'Inter-Medium/0-255.pbf': require('../../../../assets/map/glyphs/Inter-Medium/0-255.pbf'),
  'Inter-Medium/8192-8447.pbf': require('../../../../assets/map/glyphs/Inter-Medium/8192-8447.pbf'),
  'Inter-Bold/0-255.pbf': require('../../../../assets/map/glyphs/Inter-Bold/0-255.pbf'),
  'Inter-Bold/8192-8447.pbf': require('../../../../assets/map/glyphs/Inter-Bold/8192-8447.pbf'),
};
