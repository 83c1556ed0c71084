import { Layer, Map, Marker, Source, type MapProps } from '@vis.gl/react-maplibre';
import type maplibre from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useState, type ReactNode } from 'react';

import type { Coordinates } from '../../../../domain/geo';
import { CAMERA_DURATION_MS, MAX_ZOOM, MIN_ZOOM, type CameraTarget } from '../camera';
import { toBoundingBox, toCoordinates, toLngLat, toLngLatBounds } from '../geometry';
import { TILE_BOUNDS } from '../style/bundled-data';
import { FEATURE_SOURCE_ID, PRICE_PIN_IMAGE_ID } from '../style/feature-layers';
import { PRICE_PIN_URL, redirectGlyphRequest } from './browser-assets';
import { BROWSER_STYLESHEET } from './browser-stylesheet';
import { PinMarker } from './PinMarker';
import type { DraggablePin, MapCanvasProps, MapController } from './types';

async function loadMapLibrary(): Promise<typeof maplibre> {
  // react-maplibre imports it dynamically too. A static import here would make Metro move it to
  // the common chunk, which the first screen loads.
  const { default: library } = await import('maplibre-gl');
  // A Protocol caches a failed read of the archive, so each attempt to load needs a new one.
  library.addProtocol('pmtiles', new Protocol().tile);
  return library;
}

function toViewState(target: CameraTarget): MapProps['initialViewState'] {
  return 'bounds' in target
    ? { bounds: toLngLatBounds(target.bounds), fitBoundsOptions: { padding: target.padding } }
    : { latitude: target.centre.lat, longitude: target.centre.lng, zoom: target.zoom };
}

function createController(map: maplibre.Map): MapController {
  const animation = { duration: CAMERA_DURATION_MS };
  return {
    moveCamera: (target) => {
      // A tab that was hidden had no size, and maplibre-gl has not yet observed the new one.
      map.resize();
      const camera =
        'bounds' in target
          ? map.cameraForBounds(toLngLatBounds(target.bounds), { padding: target.padding })
          : { center: toLngLat(target.centre), zoom: target.zoom };
      map.easeTo({ ...camera, ...animation });
    },
    zoomBy: (levelCount) => map.zoomTo(map.getZoom() + levelCount, animation),
    getVisibleBounds: async () => {
      const [southWest, northEast] = map.getBounds().toArray();
      return toBoundingBox([...southWest, ...northEast]);
    },
    queryFeatures: async (layerId, box) => map.queryRenderedFeatures(box, { layers: [layerId] }),
  };
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { initialTarget, draggablePin } = props;
  const [isLoaded, setIsLoaded] = useState(false);
  const [mapLibrary] = useState(loadMapLibrary);

  async function finishLoading(map: maplibre.Map): Promise<void> {
    const image = await map.loadImage(PRICE_PIN_URL);
    map.addImage(PRICE_PIN_IMAGE_ID, image.data, { sdf: true });
    setIsLoaded(true);
    props.onLoad(createController(map));
  }

  return (
    <>
      <style>{BROWSER_STYLESHEET}</style>
      <Map
        mapLib={mapLibrary}
        locale={{ 'Map.Title': props.accessibleName, 'Marker.Title': 'Station pin' }}
        // The two libraries type the style from different releases of the same specification.
        mapStyle={props.baseStyle as maplibre.StyleSpecification}
        transformRequest={redirectGlyphRequest}
        initialViewState={toViewState(initialTarget)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        // In the browser, this limits the whole viewport.
        maxBounds={toLngLatBounds(TILE_BOUNDS)}
        maxPitch={0}
        dragRotate={false}
        attributionControl={false}
        onClick={({ lngLat, point }) =>
          props.onPress({ position: toCoordinates(lngLat.toArray()), pixel: [point.x, point.y] })
        }
        onLoad={({ target: map }) => {
          map.touchZoomRotate.disableRotation();
          map.keyboard.disableRotation();
          finishLoading(map).catch(props.onLoadError);
        }}
        // A tile that fails later is only logged, because the pins remain usable.
        onError={isLoaded ? undefined : props.onLoadError}
      >
        {isLoaded && (
          <Source id={FEATURE_SOURCE_ID} type="geojson" data={props.features}>
            {props.featureLayers.map((layer) => (
              <Layer key={layer.id} {...(layer as maplibre.LayerSpecification)} />
            ))}
          </Source>
        )}
        {draggablePin && <DraggableMarker {...draggablePin} />}
      </Map>
    </>
  );
}

function DraggableMarker({ position, onDragEnd }: DraggablePin): ReactNode {
  // Marker is controlled: without this state, a render during the drag would move it back.
  const [dragPosition, setDragPosition] = useState<Coordinates | null>(null);
  const { lat, lng } = dragPosition ?? position;
  return (
    <Marker
      draggable
      anchor="bottom"
      latitude={lat}
      longitude={lng}
      onClick={({ originalEvent }) => originalEvent.stopPropagation()}
      onDrag={({ lngLat }) => setDragPosition(lngLat)}
      onDragEnd={({ lngLat }) => {
        setDragPosition(null);
        onDragEnd(toCoordinates(lngLat.toArray()));
      }}
    >
      <PinMarker />
    </Marker>
  );
}
