import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LoadState } from '../../hooks/useLoadState';
import { useOwnReports } from '../../hooks/useOwnReports';
import { openReportForm } from '../navigation/navigate';
import { OfflineBanner } from '../status/OfflineBanner';
import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { PanelRow } from '../ui/panel';
import { Screen, ScreenHeader } from '../ui/screen';
import { ScreenList } from '../ui/screen-list';
import { Section } from '../ui/section';
import { SkeletonRows } from '../ui/skeleton-rows';
import { OutboxPanels } from './OutboxPanels';
import { OwnReportRow } from './OwnReportRow';
import { PrivacyPanel } from './PrivacyPanel';

function EmptyReports({ loadState }: { loadState: LoadState }): ReactNode {
  switch (loadState) {
    case 'loading':
      return <SkeletonRows accessibleName="Loading your reports" rowCount={3} />;
    case 'offline':
      return (
        <Notice
          icon="cloud-offline-outline"
          message="Offline. Your reports will load when you have signal."
        />
      );
    case 'loaded':
      return (
        <EmptyState
          icon="receipt-outline"
          title="No reports yet"
          message="Next time you fill up, tell other drivers what you paid."
        >
          <ActionButton
            label="Report a price"
            variant="tonal"
            icon="add"
            onPress={openReportForm}
          />
        </EmptyState>
      );
  }
}

export function MyReportsScreen(): ReactNode {
  const ownReports = useOwnReports();
  const { reports, fetchedAtMs, loadState } = ownReports;
  return (
    <Screen pageTitle="My reports">
      <ScreenHeader title="My reports" />
      <ScreenList
        reload={ownReports.reload}
        data={reports}
        keyExtractor={({ id }) => id}
        onEndReached={ownReports.loadNextPage}
        ListHeaderComponent={
          <View className="gap-3">
            <OfflineBanner source={ownReports} />
            <OutboxPanels />
            {/* Above the reports, because a paged list has no end to put it at. */}
            <PrivacyPanel />
            {reports.length > 0 ? (
              <Section title="Newest first" />
            ) : (
              <EmptyReports loadState={fetchedAtMs === null ? loadState : 'loaded'} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === reports.length - 1}>
            <OwnReportRow report={item} />
          </PanelRow>
        )}
      />
    </Screen>
  );
}
