import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

type SectionProps = { title: string; aside?: string | null; children?: ReactNode };

const TITLE_CLASSES = 'uppercase tracking-[0.4px]';

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pb-2 pt-1">
        <AppText
          role="heading"
          aria-level={2}
          variant="captionStrong"
          color="muted"
          className={TITLE_CLASSES}
        >
          {title}
        </AppText>
        {aside ? (
          <AppText variant="captionStrong" color="muted" className={TITLE_CLASSES}>
            {aside}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
