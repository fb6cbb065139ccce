import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRepositories } from '../contexts/RepositoriesContext';
import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
  SnapshotSummary,
} from '../domain/snapshot';
import { queryKeys } from '../services/queryKeys';
import { useWrite } from './useWrite';

export function useNewestSnapshotQuery(): UseQueryResult<SnapshotSummary | null> {
  const { snapshots } = useRepositories();
  return useQuery({
    queryKey: queryKeys.newestSnapshot,
    queryFn: () => snapshots.findNewestSnapshot(),
  });
}

/** Never invalidated: the data is the snapshot as it was when the form opened. */
export function useStoredSnapshotQuery<Form extends SnapshotForm>(
  key: SnapshotKey<Form>,
): UseQueryResult<SnapshotInputs[Form] | null> {
  const { snapshots } = useRepositories();
  return useQuery({
    queryKey: queryKeys.snapshot(key),
    queryFn: () => snapshots.findSnapshot(key),
  });
}

export function useDeleteSnapshot(): (key: SnapshotKey) => Promise<void> {
  const { snapshots } = useRepositories();
  return useWrite(snapshots.deleteSnapshot, [queryKeys.newestSnapshot]);
}
