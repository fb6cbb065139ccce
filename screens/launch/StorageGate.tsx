import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import Screen from '../../components/Screen';
import LoadingState from '../../components/states/LoadingState';
import { RepositoriesContext } from '../../contexts/RepositoriesContext';
import { useServices } from '../../contexts/ServicesContext';
import { useBackgroundCompaction } from '../../hooks/useBackgroundCompaction';
import { useStorageQuery } from '../../hooks/useStorageQuery';
import RenderErrorScreen from './RenderErrorScreen';
import StorageErrorScreen from './StorageErrorScreen';

interface StorageGateProps {
  children: ReactNode;
}

/** Renders `children` once the database is open. The splash covers the wait. */
export default function StorageGate({ children }: StorageGateProps) {
  const { splash } = useServices();
  const { data: repositories, error, isFetched, refetch } = useStorageQuery();
  useBackgroundCompaction(repositories);

  useEffect(() => {
    if (isFetched) {
      splash.hide();
    }
  }, [isFetched, splash]);

  if (!repositories && !error) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      {repositories ? (
        <RepositoriesContext value={repositories}>
          {children}
        </RepositoriesContext>
      ) : (
        <StorageErrorScreen
          error={error}
          onRetry={() => refetch({ cancelRefetch: false })}
        />
      )}
    </ErrorBoundary>
  );
}
