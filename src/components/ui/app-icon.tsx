import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type AppIconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the accessible name. */
export const AppIcon = memo(function AppIcon({
  name,
  size = 20,
  color = 'text',
}: AppIconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
});
