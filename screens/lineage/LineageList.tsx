import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import AppText from '../../components/AppText';
import BottomInset from '../../components/BottomInset';
import { formatCount } from '../../domain/formatting';
import type { LineageNode } from '../../domain/lineage';
import LineageRow from './LineageRow';

/** Enough rows above the current trial to fill a tablet's screen. */
const INITIAL_EARLIER_ROW_COUNT = 16;
const BATCH_ROW_COUNT = 8;
const SCROLL_RETRY_DELAY_MS = 16;

function describeLineage(trialCount: number): string {
  return trialCount === 1
    ? 'Just this trial so far. Clone it to see what each change does.'
    : `${formatCount(trialCount, 'trial')}, and what you changed each time.`;
}

function ListFooter() {
  return (
    <View className="pt-2">
      <BottomInset />
    </View>
  );
}

interface LineageListProps {
  nodes: LineageNode[];
  currentTrialId: string;
}

/**
 * Rows vary in height, so FlatList cannot jump to a distant one. The data
 * therefore starts shortly before the current trial, and earlier rows are
 * prepended as the cook scrolls up.
 */
export default function LineageList({
  nodes,
  currentTrialId,
}: LineageListProps) {
  const listRef = useRef<FlatList<LineageNode>>(null);
  const [earlierRowCount, setEarlierRowCount] = useState(
    INITIAL_EARLIER_ROW_COUNT,
  );
  const [hasScrolled, setHasScrolled] = useState(false);
  const currentIndex = nodes.findIndex(
    node => node.trial.id === currentTrialId,
  );
  const startIndex = Math.max(currentIndex - earlierRowCount, 0);

  function scrollToCurrentTrial(): void {
    listRef.current?.scrollToIndex({
      index: currentIndex - startIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }

  function prependRows(): void {
    setEarlierRowCount(count => count + BATCH_ROW_COUNT);
  }

  return (
    <FlatList
      ref={listRef}
      testID="lineage-list"
      data={nodes.slice(startIndex)}
      keyExtractor={node => node.trial.id}
      renderItem={({ item }) => (
        <LineageRow node={item} isCurrent={item.trial.id === currentTrialId} />
      )}
      initialNumToRender={INITIAL_EARLIER_ROW_COUNT + BATCH_ROW_COUNT}
      onLayout={hasScrolled ? undefined : scrollToCurrentTrial}
      // The rows are measured after the list itself.
      onScrollToIndexFailed={() =>
        setTimeout(scrollToCurrentTrial, SCROLL_RETRY_DELAY_MS)
      }
      onScroll={() => setHasScrolled(true)}
      onStartReached={hasScrolled && startIndex > 0 ? prependRows : undefined}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      contentContainerClassName="px-5 pt-1"
      ListHeaderComponent={
        <AppText color="foreground-muted" className="pb-3">
          {describeLineage(nodes.length)}
        </AppText>
      }
      ListFooterComponent={ListFooter}
    />
  );
}
