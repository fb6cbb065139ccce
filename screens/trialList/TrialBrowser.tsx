import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import SearchField from '../../components/SearchField';
import PagedTrialList from '../../components/trials/PagedTrialList';
import { listOptions } from '../../domain/options';
import type { Trial } from '../../domain/trial';
import type { TrialPagesQuery } from '../../hooks/useTrialQueries';
import {
  hasSelection,
  setFilter,
  setSearchText,
  useTrialListStore,
} from '../../stores/trialListStore';
import { FILTER_LABELS } from './filterLabels';
import NewTrialButton from './NewTrialButton';
import NoResultsState from './NoResultsState';
import SelectionBar from './SelectionBar';
import TrialListItem from './TrialListItem';

function renderTrial({ item }: { item: Trial }): ReactElement {
  return <TrialListItem trial={item} />;
}

interface TrialBrowserProps {
  query: TrialPagesQuery;
}

/** The search field, the filters and the cards of a log that has trials. */
export default function TrialBrowser({ query }: TrialBrowserProps) {
  const filter = useTrialListStore(state => state.filter);
  const searchText = useTrialListStore(state => state.searchText);
  const isSelecting = useTrialListStore(hasSelection);

  return (
    <>
      <View className="gap-1.5 px-5 pb-1">
        <SearchField value={searchText} onChangeText={setSearchText} />
        <ChipRow role="radiogroup">
          {listOptions(FILTER_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isChecked={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedTrialList
        query={query}
        criteriaKey={`${filter} ${searchText}`}
        renderItem={renderTrial}
        emptyState={<NoResultsState filter={filter} searchText={searchText} />}
      />
      {isSelecting ? <SelectionBar /> : <NewTrialButton />}
    </>
  );
}
