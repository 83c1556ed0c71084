import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { classifyFreshness } from '../../../domain/freshness';
import { FUEL_NAMES, FUEL_TYPES, type FuelType } from '../../../domain/fuel';
import { useNowMs } from '../../hooks/useNowMs';
import { useSearchOrigin } from '../../hooks/useSearchArea';
import { useStationDetail } from '../../hooks/useStationDetail';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatShareText } from '../../utils/format-price';
import { describeStation } from '../../utils/format-station';
import { StalePricesSwitch } from '../filters/StalePricesSwitch';
import { goBack, openReportForm } from '../navigation/navigate';
import { OfflineBanner } from '../status/OfflineBanner';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';
import { RoundButton } from '../ui/round-button';
import { Screen } from '../ui/screen';
import { useScrollProps } from '../ui/use-scroll-props';
import { BlockedWritesNotice } from './BlockedWritesNotice';
import { CurrentPrices } from './CurrentPrices';
import { DirectionsButton } from './DirectionsButton';
import { MissingStation } from './MissingStation';
import { ReportHistory } from './ReportHistory';
import { shareText } from './share-text';

type StationScreenProps = { stationId: string; requestedFuelType: FuelType | undefined };

export function StationScreen({ stationId, requestedFuelType }: StationScreenProps): ReactNode {
  const nowMs = useNowMs();
  const origin = useSearchOrigin();
  const showStale = useStoreValue('settings', 'showStale');
  const filterFuelType = useStoreValue('settings', 'fuelType');
  const fuelType = requestedFuelType ?? filterFuelType;
  const detail = useStationDetail(stationId, fuelType);
  const { station, reports } = detail;

  const currentReports = FUEL_TYPES.flatMap(
    (type) => reports.find((report) => report.fuelType === type) ?? [],
  );
  const recentReports = currentReports.filter(
    ({ lastActivityAt }) => classifyFreshness(nowMs - Date.parse(lastActivityAt)) !== 'stale',
  );
  const visibleReports = showStale ? currentReports : recentReports;
  const sharedReport =
    visibleReports.find((report) => report.fuelType === fuelType) ?? visibleReports[0];

  return (
    <Screen pageTitle={station?.name ?? 'Station'}>
      <View className="flex-row justify-between px-4 pb-2 pt-3">
        <RoundButton icon="chevron-back" accessibleName="Back" onPress={goBack} />
        {station && sharedReport && (
          <RoundButton
            icon="share-outline"
            accessibleName={`Share the ${FUEL_NAMES[sharedReport.fuelType]} price`}
            onPress={() => shareText(formatShareText(station, sharedReport, nowMs))}
          />
        )}
      </View>
      <ScrollView {...useScrollProps(detail.reload)}>
        <AppText role="heading" aria-level={1} variant="title" className="pb-1">
          {station?.name ?? 'Station'}
        </AppText>
        {station ? (
          <View className="gap-3">
            <AppText variant="detail" color="muted">
              {describeStation(station, origin)}
            </AppText>
            <OfflineBanner source={detail} />
            {detail.isQueued && (
              <Notice
                icon="cloud-upload-outline"
                message="Pending: other drivers will see this station once it's sent."
              />
            )}
            <BlockedWritesNotice stationId={station.id} />
            <View className="flex-row flex-wrap gap-3">
              <ActionButton
                label="Report price"
                icon="add"
                className="grow"
                onPress={() => openReportForm(station.id, fuelType)}
              />
              <DirectionsButton destination={station} />
            </View>
            <CurrentPrices
              station={station}
              reports={visibleReports}
              selectedFuelType={fuelType}
              onSelectFuel={(selected) => router.setParams({ fuelType: selected })}
            />
            {recentReports.length < currentReports.length && <StalePricesSwitch />}
            <ReportHistory reports={reports} fuelType={fuelType} />
          </View>
        ) : (
          <View className="pt-2">
            <MissingStation detail={detail} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}
