import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import LoadingState from './LoadingState';
import ReadErrorState from './ReadErrorState';

interface QueryGateProps<Data> {
  query: UseQueryResult<Data>;
  /** The header title while there is no data. */
  title?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a loading or error screen until `query` has succeeded. */
export default function QueryGate<Data>({
  query,
  title,
  children,
}: QueryGateProps<Data>) {
  if (query.isSuccess) {
    return children(query.data);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.isError ? (
        <ReadErrorState onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
