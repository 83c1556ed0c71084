import type { ReactNode } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { SwitchRow } from '../ui/switch-row';

export function StalePricesSwitch(): ReactNode {
  const [showStale, setShowStale] = useSetting('showStale');
  return (
    <SwitchRow
      label="Show stale prices"
      hint="Older than 7 days, in grey"
      isOn={showStale}
      onChange={setShowStale}
    />
  );
}
