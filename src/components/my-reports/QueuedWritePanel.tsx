import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { getWriteStatus, type StationWrite, type WriteStatus } from '../../outbox/write';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { formatPriceSubject } from '../../utils/format-price';
import { formatAge } from '../../utils/format-time';
import { PendingTag } from '../prices/PriceTags';
import { showStorageError } from '../status/storage-error';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { askToConfirm } from '../ui/dialog';
import { Panel } from '../ui/panel';
import { Tag } from '../ui/tag';

const STATUS_TAGS: Record<WriteStatus, ReactNode> = {
  pending: <PendingTag />,
  held: <Tag icon="pause-circle-outline" label="Held" color="amber" />,
  failed: <Tag icon="cloud-offline-outline" label="Failed" color="red" />,
  refused: <Tag icon="close-circle-outline" label="Refused" color="red" />,
};

function describeWrite(write: StationWrite): string {
  switch (write.kind) {
    case 'station':
      return `New station: ${write.station.name}`;
    case 'report':
      return formatPriceSubject(write);
    case 'confirm':
      return `Thumbs-up for ${formatPriceSubject(write)}`;
    case 'delete':
      return `Deleting ${formatPriceSubject(write)}`;
  }
}

function explainStatus(write: StationWrite, status: WriteStatus, nowMs: number): string {
  if (write.refusal) return write.refusal.message;
  return status === 'held'
    ? `You saw this price ${formatAge(nowMs - write.createdAtMs)}, and it would show as new. Does it still hold?`
    : "We couldn't reach Gooivol after five tries.";
}

export function QueuedWritePanel({ write }: { write: StationWrite }): ReactNode {
  const { outbox } = useRuntime();
  const nowMs = useNowMs();
  const status = getWriteStatus(write, nowMs);

  async function discardWrite(): Promise<void> {
    const isConfirmed =
      write.kind !== 'station' ||
      (await askToConfirm({
        title: `Discard ${write.station.name}?`,
        message: 'Any prices that you reported there will be discarded with it.',
        acceptLabel: 'Discard',
        acceptVariant: 'danger',
      }));
    if (isConfirmed) await outbox.discard(write).catch(showStorageError);
  }

  return (
    <Panel role="group" aria-label={describeWrite(write)} className="gap-2 p-4">
      {STATUS_TAGS[status]}
      <AppText variant="label">{describeWrite(write)}</AppText>
      {status !== 'pending' && (
        <>
          <AppText variant="detail" color="muted">
            {explainStatus(write, status, nowMs)}
          </AppText>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <ActionButton
              label={status === 'held' ? 'Yes, send it' : 'Retry'}
              variant="tonal"
              className="grow"
              onPress={() => outbox.retry(write).catch(showStorageError)}
            />
            <ActionButton
              label="Discard"
              variant="danger"
              className="grow"
              onPress={discardWrite}
            />
          </View>
        </>
      )}
    </Panel>
  );
}
