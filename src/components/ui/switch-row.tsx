import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Checkable } from './checkable';

type SwitchRowProps = { label: string; hint: string; isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, because React Native's `Switch` is smaller than a 44 px target. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Checkable
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 rounded-xl bg-card px-4 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      </View>
      <View
        className={`h-8 w-13 rounded-full p-1 ${isOn ? 'items-end bg-accent' : 'items-start bg-greyDot'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Checkable>
  );
}
