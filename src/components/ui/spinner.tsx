import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
