import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FUEL_NAMES, type FuelType } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import { FuelChips } from '../filters/FuelChips';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { PriceInput } from './PriceInput';
import type { ReportFormState } from './useReportForm';

type ReportFormProps = {
  form: ReportFormState;
  fuelType: FuelType;
  onSelectFuel(fuelType: FuelType): void;
  /** The selected station. */
  children: ReactNode;
};

/** Submit is outside the scroller, so the keypad can shrink the fields but never cover it. */
export function ReportForm({ form, fuelType, onSelectFuel, children }: ReportFormProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollToPrice = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const { refusal, priceCents } = form;
  const priceSuffix = priceCents === undefined ? 'price' : `at ${formatPrice(priceCents)}`;

  return (
    <>
      <ScrollView
        ref={scrollView}
        onLayout={scrollToPrice}
        onContentSizeChange={scrollToPrice}
        keyboardShouldPersistTaps="always"
        className="grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        <Section title="Station">{children}</Section>
        <Section title="Fuel">
          <FuelChips selected={fuelType} onSelect={onSelectFuel} />
        </Section>
        <Section title="Pump price, before rewards">
          <PriceInput form={form} />
        </Section>
        {refusal && (
          <Notice icon="alert-circle-outline" tone="error" message={refusal.message}>
            {refusal.blockingReportId && (
              <ActionButton
                label="Replace my earlier report"
                variant="link"
                onPress={() => form.submit(refusal.blockingReportId)}
              />
            )}
          </Notice>
        )}
      </ScrollView>
      <View className="px-4 py-3">
        <ActionButton
          label={`Submit ${FUEL_NAMES[fuelType]} ${priceSuffix}`}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </>
  );
}
