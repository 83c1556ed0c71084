import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { hasPrice } from '../../../domain/ranking';
import type { BrowsedListings } from '../../hooks/useBrowsedListings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchNearDevice } from '../../runtime/search-area';
import { openReportForm, openSearch } from '../navigation/navigate';
import { LOCATION_MESSAGES, LocationBanner } from '../status/LocationBanner';
import { OfflineBanner } from '../status/OfflineBanner';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';

type MapNoticesProps = { result: BrowsedListings };

export function MapNotices({ result }: MapNoticesProps): ReactNode {
  return (
    <ScrollView className="grow-0" contentContainerClassName="gap-2" alwaysBounceVertical={false}>
      <LocationBanner />
      <OfflineBanner source={result} />
      <MissingPinsNotice result={result} />
    </ScrollView>
  );
}

/** Says why the map shows fewer pins than the driver expects, and what to do about it. */
function MissingPinsNotice({ result }: MapNoticesProps): ReactNode {
  const runtime = useRuntime();
  const locationStatus = useStoreValue('position', 'status');
  const { area, loadState, reply, coverage, listings } = result;

  if (locationStatus === 'locating') {
    return <Notice icon="locate" message="Finding your location…" />;
  }
  if (!area) {
    return LOCATION_MESSAGES[locationStatus] ? null : (
      <Notice icon="location-outline" message="Where do you want to see prices?">
        <ActionButton label="Near me" variant="link" onPress={() => searchNearDevice(runtime)} />
        <ActionButton label="Choose a town" variant="link" onPress={openSearch} />
      </Notice>
    );
  }
  if (loadState === 'loading') return null;
  if (reply?.truncated) {
    return <Notice icon="search" message="Too many stations to show. Zoom in and search again." />;
  }
  if (coverage !== 'complete') {
    const message =
      coverage === 'none' ? "This area hasn't been loaded." : 'Only part of this area is loaded.';
    return (
      <Notice icon="cloud-offline-outline" message={message}>
        <ActionButton label="Try again" variant="link" onPress={result.reload} />
      </Notice>
    );
  }
  if (listings.some(hasPrice)) return null;
  return (
    <Notice icon="pricetag-outline" message="No prices here yet. Be the first to report">
      <ActionButton label="Report a price" variant="link" onPress={openReportForm} />
    </Notice>
  );
}
