import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ThemeName } from './colors';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns colour values for what cannot take a class name: icons, charts and the map. */
export function useColors(): Colors {
  return COLORS[useThemeName()];
}
