import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/queryKeys';
import { mirrorSchemaVersion } from '../services/settings';
import type { Repositories } from '../services/storage';

/** Opens the database. `refetch` retries a failed open. */
export function useStorageQuery(): UseQueryResult<Repositories> {
  const { storage, settingsStore } = useServices();
  return useQuery({
    queryKey: queryKeys.storage,
    queryFn: async () => {
      const repositories = await storage.open();
      mirrorSchemaVersion(settingsStore, repositories.schemaVersion);
      return repositories;
    },
  });
}
