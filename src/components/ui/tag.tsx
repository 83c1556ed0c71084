import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppIcon, type IconName } from './app-icon';
import { AppText } from './app-text';

type TagProps = { icon: IconName; label: string; color?: ColorName };

export function Tag({ icon, label, color = 'muted' }: TagProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-0.5 ${color === 'accent' ? 'bg-wash' : 'bg-page'}`}
    >
      <AppIcon name={icon} size={13} color={color} />
      <AppText variant="captionStrong" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
