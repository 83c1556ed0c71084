import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors, useThemeName } from '../../theme/useTheme';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';
import { Spinner } from '../ui/spinner';
import type { CameraTarget } from './camera';
import { loadCanvas } from './canvas/load-canvas';
import type { LoadedCanvas, MapCanvasProps, MapController, MapPress } from './canvas/types';
import { createBaseStyle } from './style/base-style';
import { createFeatureLayers } from './style/feature-layers';

type MapContentProps = Pick<MapCanvasProps, 'accessibleName' | 'features' | 'draggablePin'> & {
  /** The camera starts here, and moves whenever this is a different object. */
  target: CameraTarget;
  onPress(press: MapPress, map: MapController): void;
  renderControls(map: MapController): ReactNode;
};

type BaseMapProps = MapContentProps & {
  /** Tells the driver how to go on when the map cannot be drawn. */
  failureAdvice: string;
};

/** The bundled map, with its loading and failure states. It fills its parent. */
export function BaseMap({ failureAdvice, ...contentProps }: BaseMapProps): ReactNode {
  const [hasCanvasFailed, setHasCanvasFailed] = useState(false);
  const canvas = useQuery({
    queryKey: ['mapCanvas'],
    queryFn: loadCanvas,
    staleTime: 'static',
    // A phone reads the assets from its own storage.
    networkMode: 'always',
  });

  function retryLoading(): void {
    setHasCanvasFailed(false);
    if (canvas.isError) void canvas.refetch();
  }

  if (canvas.isError || hasCanvasFailed) {
    return (
      <View className="max-w-full flex-1 justify-center self-center p-4">
        <Notice icon="map-outline" message={`The map couldn't be shown. ${failureAdvice}`}>
          <ActionButton label="Try again" variant="link" onPress={retryLoading} />
        </Notice>
      </View>
    );
  }
  if (!canvas.data) return <LoadingIndicator />;
  return (
    <MapContent {...contentProps} {...canvas.data} onLoadError={() => setHasCanvasFailed(true)} />
  );
}

function MapContent({
  MapCanvas,
  assetUrls,
  target,
  onPress,
  renderControls,
  ...canvasProps
}: MapContentProps & LoadedCanvas & Pick<MapCanvasProps, 'onLoadError'>): ReactNode {
  const themeName = useThemeName();
  const colors = useColors();
  const baseStyle = useMemo(() => createBaseStyle(themeName, assetUrls), [themeName, assetUrls]);
  const featureLayers = useMemo(() => createFeatureLayers(colors), [colors]);
  const [map, setMap] = useState<MapController | null>(null);

  // A screen that is out of focus has no size to fit `target` into.
  const isFocused = useIsFocused();
  const appliedTarget = useRef(target);
  useEffect(() => {
    if (!map || !isFocused || target === appliedTarget.current) return;
    appliedTarget.current = target;
    map.moveCamera(target);
  }, [map, isFocused, target]);

  return (
    <View className="flex-1">
      <MapCanvas
        {...canvasProps}
        baseStyle={baseStyle}
        featureLayers={featureLayers}
        initialTarget={target}
        onPress={(press) => map && onPress(press, map)}
        onLoad={setMap}
      />
      {map ? renderControls(map) : <LoadingIndicator />}
    </View>
  );
}

function LoadingIndicator(): ReactNode {
  return (
    <View role="status" className="absolute inset-0 items-center justify-center gap-2">
      <Spinner />
      <AppText color="muted">Loading the map…</AppText>
    </View>
  );
}
