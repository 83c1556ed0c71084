import type { ReactNode } from 'react';

import { useStoreValue } from '../../hooks/useStoreValue';
import { usePendingWrites } from '../../hooks/useWrites';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';
import { describeMerge } from './useMergeToasts';
import { QueuedWritePanel } from './QueuedWritePanel';

/** Shows all that is in the outbox except pending reports, which are rows of the list. */
export function OutboxPanels(): ReactNode {
  const { stores } = useRuntime();
  const writes = useStoreValue('outbox', 'writes');
  const merges = useStoreValue('outbox', 'merges');
  const pendingWrites = usePendingWrites();
  return (
    <>
      {writes.some(({ kind }) => kind === 'erase') && (
        <Notice
          icon="cloud-upload-outline"
          tone="prominent"
          message="Your data is gone from this device. We'll delete it from the server as soon as there's signal."
        />
      )}
      {merges.map((merge) => (
        <Notice
          key={merge.queued.id}
          icon="git-merge-outline"
          tone="prominent"
          message={describeMerge(merge)}
        >
          <ActionButton
            label="Got it"
            variant="link"
            onPress={() =>
              stores.outbox.setState({ merges: merges.filter((other) => other !== merge) })
            }
          />
        </Notice>
      ))}
      {writes
        .filter((write) => write.kind !== 'erase')
        .filter((write) => write.kind !== 'report' || !pendingWrites.includes(write))
        .map((write) => (
          <QueuedWritePanel key={write.id} write={write} />
        ))}
    </>
  );
}
