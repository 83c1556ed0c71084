import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPrice } from '../../../domain/money';
import type { AssessedPrice } from '../../../domain/ranking';
import { AppText, type AppTextProps } from '../ui/app-text';
import { FreshnessLabel } from './FreshnessLabel';

type PriceWithAgeProps = {
  price: AssessedPrice;
  variant?: AppTextProps['variant'];
  align?: 'start' | 'end';
};

export function PriceWithAge({
  price,
  variant = 'priceSmall',
  align = 'end',
}: PriceWithAgeProps): ReactNode {
  return (
    <View className={align === 'end' ? 'ml-auto items-end' : 'items-start'}>
      <AppText variant={variant} color={price.freshness === 'stale' ? 'grey' : 'text'}>
        {formatPrice(price.priceCents)}
      </AppText>
      <FreshnessLabel assessment={price} />
    </View>
  );
}
