import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { FLOATING_SHADOW } from '../../theme/layout';
import { AppIcon, type IconName } from './app-icon';

type RoundButtonProps = {
  icon: IconName;
  accessibleName: string;
  onPress(): void;
  color?: ColorName;
  /** `raised` also casts a shadow. */
  background?: ColorName;
};

export function RoundButton({
  icon,
  accessibleName,
  onPress,
  color = 'text',
  background = 'card',
}: RoundButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 bg-${background}`}
      style={background === 'raised' ? FLOATING_SHADOW : undefined}
    >
      <AppIcon name={icon} color={color} />
    </Pressable>
  );
}
