import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, type IconName } from './app-icon';
import { AppText } from './app-text';
import { Panel } from './panel';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Panel className="gap-2 p-5">
      <View className="mb-1 h-13 w-13 items-center justify-center self-center rounded-full bg-wash">
        <AppIcon name={icon} size={26} color="accent" />
      </View>
      <AppText role="heading" aria-level={2} variant="headline" className="text-center">
        {title}
      </AppText>
      <AppText variant="detail" color="muted" className="text-center">
        {message}
      </AppText>
      {children ? <View className="gap-2 pt-2">{children}</View> : null}
    </Panel>
  );
}
