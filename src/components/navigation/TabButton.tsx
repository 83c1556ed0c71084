import type { ReactNode } from 'react';
import { Pressable, Text, View, type PressableProps } from 'react-native';

import { AppIcon } from '../ui/app-icon';

type TabButtonProps = PressableProps & {
  label: string;
  icon: 'pricetag' | 'map' | 'add-circle' | 'list' | 'receipt';
  /** Set by `TabTrigger`. */
  isFocused?: boolean;
  badgeCount?: number;
};

/** As in the platforms' own tab bars, the label does not follow the system's text size. */
export function TabButton({
  label,
  icon,
  isFocused = false,
  badgeCount = 0,
  style: _triggerStyle,
  ...props
}: TabButtonProps): ReactNode {
  const color = isFocused ? 'accent' : 'muted';
  return (
    <Pressable
      role="link"
      {...props}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to check` : label}
      aria-current={isFocused ? 'page' : undefined}
      accessibilityState={{ selected: isFocused }}
      className="min-w-11 grow items-center justify-center gap-0.5 rounded-full active:opacity-60"
    >
      <View>
        <AppIcon name={isFocused ? icon : `${icon}-outline`} size={24} color={color} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-4 h-4 min-w-4 items-center rounded-full bg-red px-1">
            <Text allowFontScaling={false} className="font-bold text-[11px]/[16px] text-card">
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        allowFontScaling={false}
        className={`min-w-13 text-center font-medium text-[11px] text-${color}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}
