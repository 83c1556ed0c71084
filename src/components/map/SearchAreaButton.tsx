import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchInBox } from '../../runtime/search-area';
import { FLOATING_SHADOW } from '../../theme/layout';
import { AppIcon } from '../ui/app-icon';
import { Spinner } from '../ui/spinner';
import type { MapController } from './canvas/types';

type SearchAreaButtonProps = { map: MapController; isLoading: boolean };

export function SearchAreaButton({ map, isLoading }: SearchAreaButtonProps): ReactNode {
  const runtime = useRuntime();

  async function searchVisibleArea(): Promise<void> {
    searchInBox(runtime, await map.getVisibleBounds());
  }

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      onPress={searchVisibleArea}
      className="h-11 flex-row items-center gap-2 self-center rounded-full bg-raised px-4 active:opacity-60"
      style={FLOATING_SHADOW}
    >
      {isLoading ? <Spinner /> : <AppIcon name="refresh" color="accent" />}
      {/* The label stays on one line under large text, so that the map stays visible. */}
      <Text maxFontSizeMultiplier={1.4} className="font-semibold text-[16px] text-accent">
        Search this area
      </Text>
    </Pressable>
  );
}
