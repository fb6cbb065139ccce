import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import type { Trial } from '../../domain/trial';
import type { TrialPagesQuery } from '../../hooks/useTrialQueries';
import BottomInset from '../BottomInset';
import LoadingState from '../states/LoadingState';
import ReadErrorState from '../states/ReadErrorState';

interface PagedTrialListProps {
  query: TrialPagesQuery;
  /** The list scrolls to its top when this changes. */
  criteriaKey: string;
  renderItem: ListRenderItem<Trial>;
  emptyState: ReactNode;
}

function getTrialKey(trial: Trial): string {
  return trial.id;
}

/** Lets the last card scroll clear of a floating button. */
function ListFooter() {
  return (
    <View className="pt-20">
      <BottomInset />
    </View>
  );
}

export default function PagedTrialList({
  query,
  criteriaKey,
  renderItem,
  emptyState,
}: PagedTrialListProps) {
  const listRef = useRef<FlatList<Trial>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  if (query.isError) {
    return <ReadErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.data.length === 0) {
    return emptyState;
  }
  return (
    <FlatList
      ref={listRef}
      testID="trial-list"
      data={query.data}
      keyExtractor={getTrialKey}
      renderItem={renderItem}
      // cancelRefetch would abort the reload that follows a write.
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 px-5 pt-1"
      ListFooterComponent={ListFooter}
    />
  );
}
