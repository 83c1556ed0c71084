import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import { COLORS, type ThemeName } from '../../../theme/colors';

export type AssetUrls = { tiles: string; glyphDirectory: string };

/** Neutral, so that green, amber and red on the map only ever mean freshness. */
export const TERRAIN_COLORS = {
  light: {
    water: '#B9DFE8',
    land: '#F3F4EA',
    abroad: '#E4E6E4',
    urban: '#EAE7E3',
    border: '#B4B8BD',
    road: '#FFFFFF',
    roadCasing: '#BCC1CA',
  },
  dark: {
    water: '#0D2A32',
    land: '#17191C',
    abroad: '#101113',
    urban: '#1D1F23',
    border: '#474B53',
    road: '#4B505A',
    roadCasing: '#17181B',
  },
} satisfies Record<ThemeName, object>;

const SOURCE_ID = 'tiles';

/** Natural Earth's `scalerank` is 3 for national routes, and grows as roads get smaller. */
const MAX_MAJOR_ROAD_RANK = 4;

function selectLayer(name: string, id = name): Record<'id' | 'source' | 'source-layer', string> {
  return { id, source: SOURCE_ID, 'source-layer': name };
}

function createRoadLayer(id: string, color: string, extraWidth: number): LayerSpecification {
  return {
    ...selectLayer('roads', id),
    type: 'line',
    filter: ['any', ['<=', ['get', 'scalerank'], MAX_MAJOR_ROAD_RANK], ['>=', ['zoom'], 6]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      // prettier-ignore
      'line-width': [
        'interpolate', ['exponential', 1.2], ['zoom'],
        4, 0.5 + extraWidth / 2,
        13, ['+', extraWidth, ['case', ['<=', ['get', 'scalerank'], MAX_MAJOR_ROAD_RANK], 7, 3.5]],
      ],
      // The roads are generalised: at street scale they would mislead a driver who places a pin.
      'line-opacity': ['interpolate', ['linear'], ['zoom'], 13, 1, 14, 0],
    },
  };
}

function createTownLayer(themeName: ThemeName): LayerSpecification {
  const { text, muted } = COLORS[themeName];
  return {
    ...selectLayer('towns'),
    type: 'symbol',
    filter: ['>=', ['get', 'population'], ['step', ['zoom'], 60_000, 5, 9000, 7, 1, 8, 0]],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter-Medium'],
      'text-size': ['step', ['get', 'population'], 11, 100_000, 12, 900_000, 14],
      'text-padding': 10,
      'text-max-width': 7,
      'symbol-sort-key': ['-', ['get', 'population']],
    },
    paint: {
      'text-color': ['step', ['get', 'population'], muted, 900_000, text],
      'text-halo-color': TERRAIN_COLORS[themeName].land,
      'text-halo-width': 1.25,
    },
  };
}

export function createBaseStyle(themeName: ThemeName, assetUrls: AssetUrls): StyleSpecification {
  const terrain = TERRAIN_COLORS[themeName];
  return {
    version: 8,
    glyphs: `${assetUrls.glyphDirectory}/{fontstack}/{range}.pbf`,
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${assetUrls.tiles}` } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': terrain.water } },
      { ...selectLayer('countries'), type: 'fill', paint: { 'fill-color': terrain.land } },
      // A layer of its own, because South Africa's polygon also covers Lesotho.
      {
        ...selectLayer('countries', 'abroad'),
        type: 'fill',
        filter: ['!=', ['get', 'A3'], 'ZAF'],
        paint: { 'fill-color': terrain.abroad },
      },
      { ...selectLayer('urban'), type: 'fill', paint: { 'fill-color': terrain.urban } },
      { ...selectLayer('lakes'), type: 'fill', paint: { 'fill-color': terrain.water } },
      {
        ...selectLayer('rivers'),
        type: 'line',
        maxzoom: 13,
        paint: { 'line-color': terrain.water, 'line-width': 1.5 },
      },
      {
        ...selectLayer('countries', 'country-borders'),
        type: 'line',
        paint: { 'line-color': terrain.border, 'line-width': 0.6 },
      },
      {
        ...selectLayer('provinces'),
        type: 'line',
        maxzoom: 10,
        paint: { 'line-color': terrain.border, 'line-dasharray': [3, 3], 'line-width': 0.75 },
      },
      createRoadLayer('road-casings', terrain.roadCasing, 2),
      createRoadLayer('roads', terrain.road, 0),
      createTownLayer(themeName),
    ],
  };
}
