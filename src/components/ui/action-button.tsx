import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppIcon, type IconName } from './app-icon';
import { AppText } from './app-text';
import { Spinner } from './spinner';

const VARIANTS = {
  primary: { classes: 'min-h-13 rounded-2xl bg-accent px-3', color: 'onAccent' },
  tonal: { classes: 'min-h-11 rounded-[14px] bg-wash px-3', color: 'accent' },
  neutral: { classes: 'min-h-11 rounded-[14px] bg-page px-3', color: 'text' },
  danger: { classes: 'min-h-11 rounded-[14px] bg-page px-3', color: 'red' },
  link: { classes: 'min-h-11 min-w-11', color: 'accent' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

type ActionButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibleName?: string;
  className?: string;
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  accessibleName = label,
  className = '',
}: ActionButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-60 ${classes} ${className}`}
    >
      {isBusy ? <Spinner color={color} /> : icon && <AppIcon name={icon} color={color} />}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
