import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { FuelType } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import {
  createPriceTextSchema,
  isLargeDifference,
  punctuatePriceText,
} from '../../../domain/price-entry';
import type { Refusal } from '../../../domain/refusal';
import { useAssessmentContext } from '../../hooks/useCache';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { StationDetail } from '../../hooks/useStationDetail';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { PriceSubject } from '../../outbox/write';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { showStorageError, STORAGE_ERROR_MESSAGE } from '../status/storage-error';
import { askToConfirm } from '../ui/dialog';
import { showToast } from '../ui/toast';
import { compareWithReference, selectReferencePrice, type ReferencePrice } from './reference-price';

export type ReportFormState = {
  priceText: string;
  setPriceText(text: string): void;
  hasTyped: boolean;
  /** What `priceText` will be saved as, while it is valid. */
  priceCents: number | undefined;
  priceError: string | undefined;
  reference: ReferencePrice | null;
  refusal: Omit<Refusal, 'code'> | null;
  isSubmitting: boolean;
  /** With `replacedReportId`, first deletes that earlier report of the driver's. */
  submit(replacedReportId?: string): void;
};

type SelectionRefusal = Pick<ReportFormState, 'refusal'> & { selectionKey: string };

function askAboutLargeDifference(priceCents: number, reference: ReferencePrice): Promise<boolean> {
  return askToConfirm({
    title: `Is ${formatPrice(priceCents)} right?`,
    message: `That's ${compareWithReference(priceCents, reference)}.`,
    acceptLabel: `Yes, report ${formatPrice(priceCents)}`,
    declineLabel: 'No, change it',
  });
}

export function useReportForm(
  { station, reports }: StationDetail,
  fuelType: FuelType,
  onMissingStation: () => void,
): ReportFormState {
  const { outbox, stores } = useRuntime();
  const priceRange = useStoreValue('serverConfig', 'priceRange');
  const priceSchema = useMemo(() => createPriceTextSchema(priceRange), [priceRange]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ price: priceSchema })),
    defaultValues: { price: '' },
  });
  const { field, fieldState } = useController({ control, name: 'price' });
  const [hasTyped, setHasTyped] = useState(false);
  // A refusal applies to one station and fuel, so selecting another hides it.
  const selectionKey = `${station?.id} ${fuelType}`;
  const [lastRefusal, setLastRefusal] = useState<SelectionRefusal | null>(null);
  const liftDiscardGuard = useDiscardGuard(field.value !== '', 'Discard this price?');
  const runSingleFlight = useSingleFlight();
  const reference = selectReferencePrice(
    reports.find((report) => report.fuelType === fuelType),
    useAssessmentContext(fuelType),
  );

  async function sendReport(subject: PriceSubject): Promise<void> {
    const outcome = await outbox.submit({ kind: 'report', ...subject });
    if (outcome.status === 'refused') {
      setLastRefusal({ selectionKey, refusal: outcome.refusal });
      return;
    }
    stores.settings.setState({ lastReportedFuelType: fuelType });
    liftDiscardGuard();
    router.dismissTo({ pathname: '/station/[id]', params: { id: subject.station.id, fuelType } });
    showToast(
      outcome.status === 'stored'
        ? 'Thanks! Your price is live.'
        : "Thanks! It's saved until you have signal.",
      {
        label: 'Undo',
        onPress: () => outbox.deleteReport(outcome.writeId, subject).catch(showStorageError),
      },
    );
  }

  async function submitPrice(priceCents: number, replacedReportId?: string): Promise<void> {
    if (!station) return onMissingStation();
    // A replacement follows a refused submission, which has already asked.
    if (!replacedReportId && reference && isLargeDifference(priceCents, reference.priceCents)) {
      if (!(await askAboutLargeDifference(priceCents, reference))) return;
    }
    const subject = { station, fuelType, priceCents };
    try {
      if (replacedReportId) {
        const replaced = reports.find(({ id }) => id === replacedReportId);
        await outbox.deleteReport(replacedReportId, { ...subject, ...replaced });
      }
      await sendReport(subject);
    } catch {
      setLastRefusal({ selectionKey, refusal: { message: STORAGE_ERROR_MESSAGE } });
    }
  }

  return {
    priceText: field.value,
    setPriceText: (text) => {
      field.onChange(punctuatePriceText(text, priceRange));
      setHasTyped(true);
      setLastRefusal(null);
    },
    hasTyped,
    priceCents: priceSchema.safeParse(field.value).data,
    priceError: fieldState.error?.message,
    reference,
    refusal: lastRefusal?.selectionKey === selectionKey ? lastRefusal.refusal : null,
    isSubmitting: formState.isSubmitting,
    submit: (replacedReportId) =>
      runSingleFlight(handleSubmit(({ price }) => submitPrice(price, replacedReportId))),
  };
}
