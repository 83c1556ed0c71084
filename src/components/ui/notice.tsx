import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppIcon, type IconName } from './app-icon';
import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

const TONES = {
  plain: { background: 'card', color: 'text' },
  prominent: { background: 'wash', color: 'text' },
  error: { background: 'card', color: 'red' },
} satisfies Record<string, { background: ColorName; color: ColorName }>;

type NoticeProps = {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  /** Link buttons, beside the message where they fit and otherwise below it. */
  children?: ReactNode;
};

/** A banner, which screen readers announce. */
export function Notice({ icon, message, tone = 'plain', children }: NoticeProps): ReactNode {
  const { background, color } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={`flex-row flex-wrap items-center justify-end gap-x-5 rounded-xl px-4 bg-${background}`}
    >
      <View className="shrink grow flex-row items-center gap-3 py-3">
        <AppIcon name={icon} color={color} />
        <AppText variant="detailMedium" color={color} className="shrink">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** A quiet line of explanation on the page. */
export function Footnote({ icon, message }: Pick<NoticeProps, 'icon' | 'message'>): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-2 px-1">
      <AppIcon name={icon} size={16} color="muted" />
      <AppText variant="detail" color="muted" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
