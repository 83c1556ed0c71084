// The interface that the phone's canvas and the browser's canvas both implement.
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

import type { BoundingBox, Coordinates } from '../../../../domain/geo';
import type { CameraTarget } from '../camera';
import type { AssetUrls } from '../style/base-style';

export type Pixel = [x: number, y: number];
export type MapPress = { position: Coordinates; pixel: Pixel };
export type DraggablePin = { position: Coordinates; onDragEnd(position: Coordinates): void };

export type MapController = {
  moveCamera(target: CameraTarget): void;
  zoomBy(levelCount: number): void;
  getVisibleBounds(): Promise<BoundingBox>;
  queryFeatures(layerId: string, box: [topLeft: Pixel, bottomRight: Pixel]): Promise<Feature[]>;
};

export type MapCanvasProps = {
  accessibleName: string;
  baseStyle: StyleSpecification;
  initialTarget: CameraTarget;
  features: FeatureCollection;
  featureLayers: Extract<LayerSpecification, { type: 'circle' | 'line' | 'symbol' }>[];
  draggablePin?: DraggablePin;
  onPress(press: MapPress): void;
  onLoad(map: MapController): void;
  onLoadError(): void;
};

export type LoadedCanvas = { MapCanvas: ComponentType<MapCanvasProps>; assetUrls: AssetUrls };
