import { useState, type ReactNode } from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type ListRenderItem,
} from 'react-native';
import type { Trial } from '../../domain/trial';
import type { TrialPagesQuery } from '../../hooks/useTrialQueries';
import BottomInset from '../BottomInset';
import LoadingState from '../states/LoadingState';
import ReadErrorState from '../states/ReadErrorState';

const TYPICAL_CARD_HEIGHT = 150;

interface PagedTrialListProps {
  query: TrialPagesQuery;
  /** Identifies the filter and search of `query`. */
  criteriaKey: string;
  renderItem: ListRenderItem<Trial>;
  emptyState: ReactNode;
}

function getTrialKey(trial: Trial): string {
  return trial.id;
}

/** Not `gap`: FlatList mounts every row when its window ends between two cells. */
function ItemSeparator() {
  return <View className="h-3" />;
}

/** Lets the last card scroll clear of a floating button. */
function ListFooter() {
  return (
    <View className="pt-24">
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
  const { height } = useWindowDimensions();

  // New results remount the list, which starts at the top and renders one
  // screen of cards before the rest of its window.
  const [listKey, setListKey] = useState(criteriaKey);
  if (listKey !== criteriaKey && !query.isPlaceholderData) {
    setListKey(criteriaKey);
  }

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
      key={listKey}
      testID="trial-list"
      data={query.data}
      keyExtractor={getTrialKey}
      renderItem={renderItem}
      // cancelRefetch would abort the reload that follows a write.
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      initialNumToRender={Math.ceil(height / TYPICAL_CARD_HEIGHT)}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-5 pt-1"
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={ListFooter}
    />
  );
}
