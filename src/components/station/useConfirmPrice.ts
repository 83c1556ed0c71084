import { impactAsync } from 'expo-haptics';

import type { Report, Station } from '../../../domain/contract';
import { formatPrice } from '../../../domain/money';
import { predatesPriceChange } from '../../../domain/price-calendar';
import { REFUSAL_MESSAGES } from '../../../domain/refusal';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { formatLastPriceChange } from '../../utils/format-price';
import { openReportForm } from '../navigation/navigate';
import { showStorageError } from '../status/storage-error';
import { showDialog } from '../ui/dialog';
import { showToast } from '../ui/toast';

/** Asks about a price from before the price change. "No" opens the report form. */
async function askWhetherPriceHolds(report: Report, nowMs: number): Promise<boolean> {
  const answer = await showDialog({
    title: `Does the pump show ${formatPrice(report.priceCents)} today?`,
    message: `This price is from before ${formatLastPriceChange(nowMs)}.`,
    acceptLabel: 'Yes, it does',
    declineLabel: 'No, report the new price',
  });
  if (answer === 'declined') openReportForm(report.stationId, report.fuelType);
  return answer === 'accepted';
}

/** Returns the handler of a thumbs-up. */
export function useConfirmPrice(station: Station): (report: Report) => Promise<void> {
  const { outbox, clock } = useRuntime();

  return async (report) => {
    if (report.mine || report.confirmedByMe) {
      showToast(report.mine ? REFUSAL_MESSAGES.own_report : REFUSAL_MESSAGES.already_confirmed);
      return;
    }
    const nowMs = clock.getNowMs();
    const needsQuestion = predatesPriceChange(Date.parse(report.lastActivityAt), nowMs);
    if (needsQuestion && !(await askWhetherPriceHolds(report, nowMs))) return;

    void impactAsync();
    try {
      const outcome = await outbox.submit({
        kind: 'confirm',
        reportId: report.id,
        confirmations: report.confirmations + 1,
        station,
        fuelType: report.fuelType,
        priceCents: report.priceCents,
      });
      if (outcome.status === 'refused') showToast(outcome.refusal.message);
    } catch {
      showStorageError();
    }
  };
}
