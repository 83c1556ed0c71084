import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { assessPrice } from '../../../domain/assessment';
import type { Report } from '../../../domain/contract';
import { FUEL_NAMES } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { useAssessmentContext } from '../../hooks/useCache';
import { usePendingReportIds } from '../../hooks/useWrites';
import { DoubtTag, PendingTag } from '../prices/PriceTags';
import { PriceWithAge } from '../prices/PriceWithAge';
import { AppText } from '../ui/app-text';
import { RoundButton } from '../ui/round-button';
import { Tag } from '../ui/tag';

/** Above this font scale, a price no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

function ThumbsUpButton({ report, onPress }: { report: Report; onPress(): void }): ReactNode {
  const name = `Confirm ${FUEL_NAMES[report.fuelType]} at ${formatPrice(report.priceCents)}`;
  if (report.confirmedByMe) {
    return (
      <RoundButton
        icon="thumbs-up"
        color="onAccent"
        background="accent"
        accessibleName={`${name}, already confirmed`}
        onPress={onPress}
      />
    );
  }
  return (
    <RoundButton
      icon="thumbs-up-outline"
      color={report.mine ? 'grey' : 'accent'}
      background={report.mine ? 'page' : 'wash'}
      accessibleName={report.mine ? `${name}, your own report` : name}
      onPress={onPress}
    />
  );
}

type PriceTileProps = { report: Report; isSelected: boolean; onSelect(): void; onConfirm(): void };

export function PriceTile({ report, isSelected, onSelect, onConfirm }: PriceTileProps): ReactNode {
  const price = { ...report, ...assessPrice(report, useAssessmentContext(report.fuelType)) };
  const isPending = usePendingReportIds().has(report.id);
  const hasLargeText = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  // That doubt's label is too long for half a row.
  const isFullWidth = hasLargeText || price.doubt === 'beforePriceChange';
  return (
    <View
      role="group"
      aria-label={FUEL_NAMES[report.fuelType]}
      className={`min-w-[9rem] grow rounded-xl border-2 bg-card ${isFullWidth ? 'basis-full' : 'basis-2/5'} ${isSelected ? 'border-accent' : 'border-card'}`}
    >
      <Pressable
        role="button"
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={onSelect}
        className="grow gap-1 p-3 active:opacity-60"
      >
        <View>
          <AppText variant="detail" color="muted">
            {FUEL_NAMES[report.fuelType]}
          </AppText>
          <PriceWithAge price={price} variant="priceMedium" align="start" />
          <AppText variant="caption" color="muted" className="pr-8">
            {formatCount(report.confirmations, 'confirmation')}
          </AppText>
        </View>
        <View className="gap-1 pr-11">
          <DoubtTag doubt={price.doubt} />
          {isPending && <PendingTag />}
          {report.mine && !isPending && <Tag icon="person-outline" label="Yours" />}
        </View>
      </Pressable>
      <View className="absolute bottom-2 right-2">
        <ThumbsUpButton report={report} onPress={onConfirm} />
      </View>
    </View>
  );
}
