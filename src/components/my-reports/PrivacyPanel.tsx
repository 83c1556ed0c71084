import type { ReactNode } from 'react';
import { View } from 'react-native';

import { eraseDevice } from '../../runtime/erase-device';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { showStorageError } from '../status/storage-error';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { askToConfirm } from '../ui/dialog';
import { Panel } from '../ui/panel';
import { Sheet, useSheetRef } from '../ui/sheet';
import { hideToast } from '../ui/toast';
import { PrivacyDetails } from './PrivacyDetails';

export function PrivacyPanel(): ReactNode {
  const runtime = useRuntime();
  const sheetRef = useSheetRef();

  async function deleteAllData(): Promise<void> {
    // An Undo that is still on offer refers to a report of the old device ID.
    hideToast();
    const isConfirmed = await askToConfirm({
      title: 'Delete all your data?',
      message:
        "This removes every report and thumbs-up of yours for everyone, and anything still waiting to be sent. Stations you added stay, with no link to you. It can't be undone.",
      acceptLabel: 'Delete everything',
      acceptVariant: 'danger',
    });
    if (isConfirmed) await eraseDevice(runtime).catch(showStorageError);
  }

  return (
    <Panel className="gap-3 p-4">
      <AppText variant="detail" color="muted">
        Gooivol collects no personal data: no account, name or number. A random ID marks which
        reports are yours.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label="Privacy"
          variant="neutral"
          icon="shield-checkmark-outline"
          className="grow"
          onPress={() => sheetRef.current?.present()}
        />
        <ActionButton
          label="Delete all my data"
          variant="danger"
          className="grow"
          onPress={deleteAllData}
        />
      </View>
      <Sheet sheetRef={sheetRef} title="Privacy">
        <PrivacyDetails />
      </Sheet>
    </Panel>
  );
}
