import type { ReactNode } from 'react';

import type { Town } from '../../../domain/contract';
import { useSearchOrigin } from '../../hooks/useSearchArea';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchAroundTown } from '../../runtime/search-area';
import { goBack, openStation } from '../navigation/navigate';
import { TaskScreen } from '../navigation/TaskScreen';
import { TextSearch } from './TextSearch';

export function TextSearchScreen(): ReactNode {
  const runtime = useRuntime();

  function selectTown(town: Town): void {
    searchAroundTown(runtime, town);
    goBack();
  }

  return (
    <TaskScreen title="Search">
      <TextSearch
        autoFocus
        origin={useSearchOrigin()}
        onSelectStation={({ id }) => openStation(id)}
        onSelectTown={selectTown}
      />
    </TaskScreen>
  );
}
