import { createContext } from 'react';
import type { Repositories } from '../services/storage';
import { useRequiredContext } from './useRequiredContext';

/** Provided by StorageGate once the database is open. */
export const RepositoriesContext = createContext<Repositories | null>(null);
RepositoriesContext.displayName = 'RepositoriesContext';

export function useRepositories(): Repositories {
  return useRequiredContext(RepositoriesContext);
}
