import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { OwnReport } from '../../../domain/contract';
import { FUEL_NAMES } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { useNowMs } from '../../hooks/useNowMs';
import { usePendingReportIds } from '../../hooks/useWrites';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { formatPriceSubject } from '../../utils/format-price';
import { describeStationWithTown, joinDetails } from '../../utils/format-station';
import { formatAge } from '../../utils/format-time';
import { openStation } from '../navigation/navigate';
import { PendingTag } from '../prices/PriceTags';
import { showStorageError } from '../status/storage-error';
import { AppText } from '../ui/app-text';
import { askToConfirm } from '../ui/dialog';
import { RowLabel } from '../ui/pressable-row';
import { RoundButton } from '../ui/round-button';

export function OwnReportRow({ report }: { report: OwnReport }): ReactNode {
  const { outbox } = useRuntime();
  const nowMs = useNowMs();
  const isPending = usePendingReportIds().has(report.id);
  const { station, fuelType } = report;

  async function deleteReport(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Delete this report?',
      message: `${formatPriceSubject(report)} will be removed for everyone, with its confirmations.`,
      acceptLabel: 'Delete',
      acceptVariant: 'danger',
    });
    if (isConfirmed) await outbox.deleteReport(report.id, report).catch(showStorageError);
  }

  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <Pressable
        role="button"
        onPress={() => openStation(station.id, fuelType)}
        className="flex-1 gap-1 py-3 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center gap-x-3">
          <RowLabel title={station.name} subtitle={describeStationWithTown(station, null)} />
          <View className="ml-auto items-end">
            <AppText variant="priceSmall">{formatPrice(report.priceCents)}</AppText>
            <AppText variant="detail" color="muted">
              {FUEL_NAMES[fuelType]}
            </AppText>
          </View>
        </View>
        <AppText variant="detail" color="muted">
          {joinDetails([
            formatAge(nowMs - Date.parse(report.reportedAt)),
            formatCount(report.confirmations, 'confirmation'),
          ])}
        </AppText>
        {isPending && <PendingTag />}
      </Pressable>
      <RoundButton
        icon="trash-outline"
        color="muted"
        accessibleName={`Delete ${formatPriceSubject(report)}`}
        onPress={deleteReport}
      />
    </View>
  );
}
