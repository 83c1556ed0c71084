import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FUEL_TYPES } from '../../../domain/fuel';
import { useSetting } from '../../hooks/useSetting';
import { useMeasuredWidth } from '../ui/use-measured-width';
import { FuelChips } from './FuelChips';

/** The fuel filter as one scrolling row, which keeps the selected chip in view. */
export const FuelFilterRow = memo(function FuelFilterRow(): ReactNode {
  const [fuelType, setFuelType] = useSetting('fuelType');
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, handleLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    const scrollFraction = FUEL_TYPES.indexOf(fuelType) / (FUEL_TYPES.length - 1);
    scrollView.current?.scrollTo({ x: Math.max(0, contentWidth - viewportWidth) * scrollFraction });
  }, [fuelType, contentWidth, viewportWidth]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      onContentSizeChange={(width) => setContentWidth(width)}
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      <FuelChips isSingleRow selected={fuelType} onSelect={setFuelType} />
    </ScrollView>
  );
});
