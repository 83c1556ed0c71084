import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Assessment } from '../../../domain/assessment';
import { FRESHNESS_COLORS } from '../../theme/freshness-colors';
import { formatAge } from '../../utils/format-time';
import { AppText } from '../ui/app-text';

export function FreshnessLabel({ assessment }: { assessment: Assessment }): ReactNode {
  const { dot, text } = FRESHNESS_COLORS[assessment.freshness];
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full bg-${dot}`} />
      <AppText variant="detailMedium" color={text} className="shrink">
        {formatAge(assessment.ageMs)}
      </AppText>
    </View>
  );
}
