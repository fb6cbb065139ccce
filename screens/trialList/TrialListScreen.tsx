import Screen from '../../components/Screen';
import LoadingState from '../../components/states/LoadingState';
import ReadErrorState from '../../components/states/ReadErrorState';
import {
  useTrialCountsQuery,
  useTrialListQuery,
} from '../../hooks/useTrialQueries';
import { useTrialListStore } from '../../stores/trialListStore';
import EmptyLogState from './EmptyLogState';
import RecoveryBanner from './RecoveryBanner';
import TrialBrowser from './TrialBrowser';
import TrialListHeader from './TrialListHeader';

export default function TrialListScreen() {
  const filter = useTrialListStore(state => state.filter);
  const searchText = useTrialListStore(state => state.searchText);
  const listQuery = useTrialListQuery(filter, searchText);
  const countsQuery = useTrialCountsQuery();

  function reloadQueries(): void {
    listQuery.refetch();
    countsQuery.refetch();
  }

  function renderContent() {
    if (countsQuery.isError) {
      return <ReadErrorState onRetry={reloadQueries} />;
    }
    if (countsQuery.isPending) {
      return <LoadingState />;
    }
    return countsQuery.data.totalCount === 0 ? (
      <EmptyLogState />
    ) : (
      <TrialBrowser query={listQuery} />
    );
  }

  return (
    <Screen>
      <TrialListHeader counts={countsQuery.data} />
      <RecoveryBanner />
      {renderContent()}
    </Screen>
  );
}
