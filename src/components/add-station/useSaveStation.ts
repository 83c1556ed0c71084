import type { NewStation, Station } from '../../../domain/contract';
import { findDuplicateStation } from '../../../domain/duplicate-station';
import { useKnownStations } from '../../hooks/useCache';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { describeStation } from '../../utils/format-station';
import { STORAGE_ERROR_MESSAGE } from '../status/storage-error';
import { askToConfirm } from '../ui/dialog';

type SaveResult =
  { status: 'selected'; stationId: string } | { status: 'rejected'; message: string };

type StationDraft = Omit<NewStation, 'id'> & { town: string | null };

async function offerExistingStation(existing: Station, draft: StationDraft): Promise<SaveResult> {
  const isSameStation = await askToConfirm({
    title: 'Is it this one?',
    message: `${existing.name} is already here.\n${describeStation(existing, draft)}`,
    acceptLabel: 'Yes, use this station',
    declineLabel: "No, it's another one",
  });
  return isSameStation
    ? { status: 'selected', stationId: existing.id }
    : {
        status: 'rejected',
        message: `Give it a name or brand that tells it apart from ${existing.name}.`,
      };
}

/** Returns a function that queues a new station, or offers the existing one that it duplicates. */
export function useSaveStation(): (draft: StationDraft) => Promise<SaveResult> {
  const { outbox, createId } = useRuntime();
  const knownStations = useKnownStations();

  return async (draft) => {
    const knownDuplicate = findDuplicateStation(draft, [...knownStations.values()]);
    if (knownDuplicate) return offerExistingStation(knownDuplicate, draft);

    const station = { ...draft, id: createId(), address: null };
    const outcome = await outbox.submit({ kind: 'station', station }).catch(() => null);
    if (!outcome) return { status: 'rejected', message: STORAGE_ERROR_MESSAGE };
    if (outcome.status !== 'refused') return { status: 'selected', stationId: station.id };
    const { station: existing, message } = outcome.refusal;
    return existing ? offerExistingStation(existing, draft) : { status: 'rejected', message };
  };
}
