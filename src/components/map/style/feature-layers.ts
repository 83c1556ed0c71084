// Draws the features of features.ts.
import type { Colors } from '../../../theme/colors';
import type { MapCanvasProps } from '../canvas/types';
import { PRICE_PIN } from './bundled-data';

export const FEATURE_SOURCE_ID = 'features';
export const STATION_DOTS_LAYER_ID = 'station-dots';
export const PRICE_PINS_LAYER_ID = 'price-pins';
export const PRICE_PIN_IMAGE_ID = 'price-pin';

/** Below this zoom level, stations are only dots. A 50 km radius fits a small phone above it. */
const PRICE_PIN_MIN_ZOOM = 6.5;
const PIN_FONT_SIZE = 13;
/** The gap, in pixels, between a station's position and the tip of its pin. */
const PIN_GAP = 6;
/** MapLibre's fixed baseline sets Inter this many pixels above the centre. */
const BASELINE_CORRECTION = 1.5;

export function createFeatureLayers(colors: Colors): MapCanvasProps['featureLayers'] {
  const source = FEATURE_SOURCE_ID;
  const textOffset = PIN_GAP + PRICE_PIN.tailHeight + PRICE_PIN.height / 2 - BASELINE_CORRECTION;
  return [
    {
      id: 'distance-rings',
      source,
      type: 'line',
      filter: ['has', 'isRing'],
      paint: { 'line-color': colors.accent, 'line-opacity': 0.3 },
    },
    {
      id: 'fix-halo',
      source,
      type: 'circle',
      filter: ['has', 'isFix'],
      paint: { 'circle-color': colors.accent, 'circle-opacity': 0.2, 'circle-radius': 20 },
    },
    {
      id: STATION_DOTS_LAYER_ID,
      source,
      type: 'circle',
      filter: ['has', 'stationId'],
      layout: { 'circle-sort-key': ['*', -1, ['get', 'rank']] },
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 2.5, 10, 4, 14, 6],
        'circle-stroke-color': colors.card,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 6, 0, 9, 1, 12, 1.5],
      },
    },
    {
      id: 'fix',
      source,
      type: 'circle',
      filter: ['has', 'isFix'],
      paint: {
        'circle-color': colors.accent,
        'circle-radius': 6.5,
        'circle-stroke-color': colors.card,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: 'captions',
      source,
      type: 'symbol',
      minzoom: 12,
      filter: ['has', 'caption'],
      layout: {
        'text-field': ['get', 'caption'],
        'text-font': ['Inter-Medium'],
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 0.7],
      },
      paint: { 'text-color': colors.muted },
    },
    {
      id: PRICE_PINS_LAYER_ID,
      source,
      type: 'symbol',
      minzoom: PRICE_PIN_MIN_ZOOM,
      filter: ['has', 'price'],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'icon-image': PRICE_PIN_IMAGE_ID,
        'icon-anchor': 'bottom',
        'icon-offset': [0, PRICE_PIN.margin - PIN_GAP],
        // prettier-ignore
        'text-field': [
          'format',
          ['concat', ['get', 'price'], '\n'], { 'font-scale': 1 },
          ['get', 'age'], { 'font-scale': 0.8 },
        ],
        'text-font': ['Inter-Bold'],
        'text-size': PIN_FONT_SIZE,
        'text-line-height': 1.15,
        'text-offset': [0, -textOffset / PIN_FONT_SIZE],
      },
      paint: {
        'icon-color': ['case', ['==', ['get', 'isSelected'], true], colors.text, colors.raised],
        'icon-halo-color': ['get', 'color'],
        'icon-halo-width': 2.5,
        'text-color': ['case', ['==', ['get', 'isSelected'], true], colors.card, colors.text],
      },
    },
  ];
}
