// What the bundled tiles, glyphs and pin image contain. Their generators read these values too.
import type { BoundingBox } from '../../../../domain/geo';

/** The extent of the tiles: far beyond the border, because the area outside it looks like sea. */
export const TILE_BOUNDS: BoundingBox = { west: -5, south: -55, east: 55, north: 4 };

export const FONT_STACKS = ['Inter-Medium', 'Inter-Bold'] as const;

/** On phones, one character outside these ranges blanks its tile: never label with user input. */
export const GLYPH_RANGES = ['0-255', '8192-8447'] as const;

export type GlyphPath = `${(typeof FONT_STACKS)[number]}/${(typeof GLYPH_RANGES)[number]}.pbf`;

/** The price pin in pixels: a rounded box above a tail, inside a margin that holds the outline. */
export const PRICE_PIN = { width: 62, height: 35, cornerRadius: 8, tailHeight: 6, margin: 4 };
