import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon, type IconName } from './app-icon';
import { AppText } from './app-text';

type RowLabelProps = { title: string; subtitle: string };

/** A row's title and subtitle. Its basis makes what follows it wrap when text is large. */
export function RowLabel({ title, subtitle }: RowLabelProps): ReactNode {
  return (
    <View className="shrink grow basis-[6.5rem] gap-0.5">
      <AppText variant="headline">{title}</AppText>
      {subtitle ? (
        <AppText variant="detail" color="muted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

type PressableRowProps = RowLabelProps & { icon?: IconName; onPress(): void; children?: ReactNode };

/** `children` are further controls, which stand beside the pressable part. */
export function PressableRow({ icon, onPress, children, ...label }: PressableRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-13 shrink grow basis-[9rem] flex-row items-center gap-3 py-3 active:opacity-60"
      >
        {icon && <AppIcon name={icon} size={22} color="accent" />}
        <RowLabel {...label} />
      </Pressable>
      {children}
    </View>
  );
}
