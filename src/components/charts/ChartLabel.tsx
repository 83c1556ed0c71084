import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { useColors } from '../../theme/useTheme';

export function ChartLabel(props: TextProps): ReactNode {
  return <Text fontFamily="Inter-Regular" fontSize={12} fill={useColors().muted} {...props} />;
}
