import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import { formatAmount, formatPrice } from '../../../domain/money';
import { AppText, TABULAR_FIGURES } from '../ui/app-text';
import { FieldError } from '../ui/text-field';
import { compareWithReference } from './reference-price';
import type { ReportFormState } from './useReportForm';

/** The figures are three times the body size already, and do not follow the system's text size. */
const FIGURE_CLASSES = 'font-bold text-[52px]';
const MAX_TEXT_LENGTH = 24;

function describeEntry({ priceText, priceCents, reference }: ReportFormState): string {
  if (priceCents === undefined) {
    return reference
      ? `Compare with ${reference.description}`
      : 'Four digits will do: rand, then cents';
  }
  const isShownAsSaved = priceText === formatAmount(priceCents);
  if (!reference) return `Will be saved as ${formatPrice(priceCents)}`;
  const comparison = compareWithReference(priceCents, reference);
  return isShownAsSaved ? comparison : `${formatPrice(priceCents)} · ${comparison}`;
}

export function PriceInput({ form }: { form: ReportFormState }): ReactNode {
  const isScreenFocused = useIsFocused();
  const input = useRef<TextInput>(null);
  const focusInput = useCallback(() => input.current?.focus(), []);
  // `autoFocus` covers mounting, and this covers the return from Add station.
  useFocusEffect(focusInput);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      className={`items-center rounded-xl border-2 bg-card px-3 pb-3 pt-1 ${form.priceError ? 'border-red' : 'border-accent'}`}
    >
      <View className="flex-row items-center">
        <Text aria-hidden allowFontScaling={false} className={`text-muted ${FIGURE_CLASSES}`}>
          R
        </Text>
        <TextInput
          ref={input}
          aria-label="Price in rand per litre"
          value={form.priceText}
          onChangeText={form.setPriceText}
          onSubmitEditing={() => form.submit()}
          autoFocus={isScreenFocused}
          autoComplete="off"
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          allowFontScaling={false}
          placeholder="00.00"
          className={`h-[72px] w-[160px] p-0 text-text placeholder:text-greyDot web:outline-none ${FIGURE_CLASSES}`}
          style={TABULAR_FIGURES}
        />
        <AppText aria-hidden color="muted" className="pt-5">
          /L
        </AppText>
      </View>
      {form.priceError ? (
        <FieldError message={form.priceError} />
      ) : (
        <AppText variant="detail" color="muted" className="text-center">
          {describeEntry(form)}
        </AppText>
      )}
    </Pressable>
  );
}
