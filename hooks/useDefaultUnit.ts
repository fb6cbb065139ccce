import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { TemperatureUnit } from '../domain/trial';
import { SCHEMA_VERSION } from '../services/database/migrate';
import { queryKeys } from '../services/queryKeys';
import { readDefaultUnit } from '../services/settings';
import { useWrite } from './useWrite';

export function useDefaultUnit(): TemperatureUnit {
  const { settingsStore } = useServices();
  const readUnit = () => readDefaultUnit(settingsStore);
  return useQuery({
    queryKey: queryKeys.defaultUnit,
    queryFn: readUnit,
    initialData: readUnit,
  }).data;
}

export function useSaveDefaultUnit(): (unit: TemperatureUnit) => Promise<void> {
  const { settingsStore } = useServices();
  return useWrite(
    async (defaultUnit: TemperatureUnit) =>
      settingsStore.write({ defaultUnit, schemaVersion: SCHEMA_VERSION }),
    [queryKeys.defaultUnit],
  );
}
