import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Report } from '../../../domain/contract';
import { FUEL_NAMES, type FuelType } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { useNowMs } from '../../hooks/useNowMs';
import { joinDetails } from '../../utils/format-station';
import { formatAge } from '../../utils/format-time';
import { AppText } from '../ui/app-text';
import { Panel, PanelList } from '../ui/panel';
import { Section } from '../ui/section';
import { HistoryChart } from './HistoryChart';

const HISTORY_LENGTH = 10;

type ReportHistoryProps = { reports: readonly Report[]; fuelType: FuelType };

export function ReportHistory({ reports, fuelType }: ReportHistoryProps): ReactNode {
  const nowMs = useNowMs();
  const history = reports.filter((report) => report.fuelType === fuelType).slice(0, HISTORY_LENGTH);
  if (history.length === 0) return null;
  return (
    <Section title={`Last reports · ${FUEL_NAMES[fuelType]}`}>
      <Panel>
        {history.length > 1 && (
          <View className="px-4 pt-4">
            <HistoryChart reports={history} />
          </View>
        )}
        <PanelList
          accessibleName="Last reports"
          items={history}
          getKey={({ id }) => id}
          renderItem={({ priceCents, mine, confirmations, reportedAt }) => (
            <View className="flex-row flex-wrap items-center gap-x-3 py-3">
              <AppText variant="priceInline">{formatPrice(priceCents)}</AppText>
              <AppText variant="detail" color="muted" className="shrink grow">
                {joinDetails([
                  mine && 'Yours',
                  confirmations > 0 && formatCount(confirmations, 'confirmation'),
                ])}
              </AppText>
              <AppText variant="detail" color="muted">
                {formatAge(nowMs - Date.parse(reportedAt))}
              </AppText>
            </View>
          )}
        />
      </Panel>
    </Section>
  );
}
