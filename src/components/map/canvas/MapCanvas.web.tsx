import { Layer, Map, Marker, ScaleControl, Source } from '@vis.gl/react-maplibre';
import maplibre from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useState, type ReactNode } from 'react';

import type { Coordinates } from '../../../../domain/geo';
import { CAMERA_DURATION_MS, MAX_ZOOM, MIN_ZOOM } from '../camera';
import { toBoundingBox, toCoordinates, toLngLatBounds } from '../geometry';
import { TILE_BOUNDS } from '../style/bundled-data';
import { POINTS_SOURCE_ID, PRICE_PIN_IMAGE_ID } from '../style/point-layers';
import { PRICE_PIN_URL, redirectGlyphRequest } from './browser-assets';
import { BROWSER_STYLESHEET } from './browser-stylesheet';
import { PinMarker } from './PinMarker';
import type { DraggablePin, MapCanvasProps, MapController } from './types';

function createController(map: maplibre.Map): MapController {
  const animation = { duration: CAMERA_DURATION_MS };
  return {
    // A hidden tab has no size, and maplibre-gl observes the new size only after this call.
    moveCamera: ({ bounds, padding }) =>
      map.resize().fitBounds(toLngLatBounds(bounds), { padding, linear: true, ...animation }),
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

  // A Protocol caches a failed read of the archive, so each attempt to load needs a new one.
  useEffect(() => maplibre.addProtocol('pmtiles', new Protocol().tile), []);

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
        mapLib={maplibre}
        locale={{ 'Map.Title': props.accessibleName, 'Marker.Title': 'Station pin' }}
        // The two libraries type the style from different releases of the same specification.
        mapStyle={props.baseStyle as maplibre.StyleSpecification}
        transformRequest={redirectGlyphRequest}
        initialViewState={{
          bounds: toLngLatBounds(initialTarget.bounds),
          fitBoundsOptions: { padding: initialTarget.padding },
        }}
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
          <Source id={POINTS_SOURCE_ID} type="geojson" data={props.points}>
            {props.pointLayers.map((layer) => (
              <Layer key={layer.id} {...(layer as maplibre.LayerSpecification)} />
            ))}
          </Source>
        )}
        {props.hasScaleBar && <ScaleControl position="top-left" />}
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
