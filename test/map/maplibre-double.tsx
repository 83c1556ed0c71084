// Replaces @maplibre/maplibre-react-native, whose views exist only on a phone. Each component
// renders a View with its props, so that tests can read them and fire its events.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const nativeMap = {
  getBounds: jest.fn(),
  getZoom: jest.fn(),
  queryRenderedFeatures: jest.fn(),
};

export const nativeCamera = { setStop: jest.fn(), zoomTo: jest.fn() };

export function Map({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeMap);
  const finishLoading = useEffectEvent(() => props.onDidFinishLoadingMap());
  useEffect(() => finishLoading(), []);
  return <View testID="Map" {...props} />;
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCamera);
  return <View testID="Camera" {...props} />;
}

export const Images = (props) => <View testID="Images" {...props} />;
export const GeoJSONSource = (props) => <View testID="GeoJSONSource" {...props} />;
export const Layer = (props) => <View testID="Layer" {...props} />;
export const ViewAnnotation = (props) => <View testID="ViewAnnotation" {...props} />;
