import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  ViewAnnotation,
  type CameraRef,
  type InitialViewState,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useRef, type ReactNode } from 'react';

import { useThemeName } from '../../../theme/useTheme';
import {
  CAMERA_DURATION_MS,
  COUNTRY_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
  type CameraTarget,
} from '../camera';
import { toBoundingBox, toCoordinates, toLngLat, toLngLatBounds } from '../geometry';
import { FEATURE_SOURCE_ID, PRICE_PIN_IMAGE_ID } from '../style/feature-layers';
import { PRICE_PIN_MODULE } from './asset-modules';
import { PinMarker } from './PinMarker';
import type { MapCanvasProps, MapController } from './types';

const IMAGES = { [PRICE_PIN_IMAGE_ID]: { source: PRICE_PIN_MODULE, sdf: true } };

function toViewState(target: CameraTarget): InitialViewState {
  return 'bounds' in target
    ? { bounds: toLngLatBounds(target.bounds), padding: target.padding }
    : { center: toLngLat(target.centre), zoom: target.zoom };
}

function createController(map: MapRef, camera: CameraRef): MapController {
  const animation = { duration: CAMERA_DURATION_MS, easing: 'ease' } as const;
  return {
    moveCamera: (target) => camera.setStop({ ...toViewState(target), ...animation }),
    zoomBy: async (levelCount) => camera.zoomTo((await map.getZoom()) + levelCount, animation),
    getVisibleBounds: async () => toBoundingBox(await map.getBounds()),
    queryFeatures: (layerId, box) => map.queryRenderedFeatures(box, { layers: [layerId] }),
  };
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { initialTarget, draggablePin } = props;
  const themeName = useThemeName();
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);

  function handleLoad(): void {
    if (mapRef.current && cameraRef.current) {
      props.onLoad(createController(mapRef.current, cameraRef.current));
    }
  }

  return (
    <Map
      // Remounts, because Android does not restore the draggable pin's image in a new style.
      key={themeName}
      ref={mapRef}
      accessibilityLabel={props.accessibleName}
      mapStyle={props.baseStyle}
      // The default surface view ignores a parent's rounded corners.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution={false}
      onPress={({ nativeEvent: { lngLat, point } }) =>
        props.onPress({ position: toCoordinates(lngLat), pixel: point })
      }
      onDidFinishLoadingMap={handleLoad}
      onDidFailLoadingMap={props.onLoadError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={toViewState(initialTarget)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        // On phones, this limits the centre of the viewport.
        maxBounds={toLngLatBounds(COUNTRY_BOUNDS)}
      />
      <Images images={IMAGES} />
      <GeoJSONSource id={FEATURE_SOURCE_ID} data={props.features}>
        {props.featureLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {draggablePin && (
        <ViewAnnotation
          draggable
          anchor="bottom"
          lngLat={toLngLat(draggablePin.position)}
          onDragEnd={({ nativeEvent }) => draggablePin.onDragEnd(toCoordinates(nativeEvent.lngLat))}
        >
          <PinMarker />
        </ViewAnnotation>
      )}
    </Map>
  );
}
