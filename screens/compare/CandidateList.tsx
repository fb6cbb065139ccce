import { useState } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import AppText from '../../components/AppText';
import SearchField from '../../components/SearchField';
import SectionLabel from '../../components/SectionLabel';
import NoMatchState from '../../components/states/NoMatchState';
import PagedTrialList from '../../components/trials/PagedTrialList';
import TrialCard from '../../components/trials/TrialCard';
import { sortOldestFirst } from '../../domain/comparison';
import {
  formatTemperatureAndDuration,
  joinParts,
} from '../../domain/formatting';
import { getFoodKey } from '../../domain/text';
import type { Trial } from '../../domain/trial';
import { useComparisonCandidatesQuery } from '../../hooks/useTrialQueries';
import { useRootNavigation } from '../../navigation/useRootNavigation';

function getGroupLabel(trial: Trial, candidate: Trial): string {
  if (candidate.id === trial.parentTrialId) {
    return 'Cloned from';
  }
  return getFoodKey(candidate.food) === getFoodKey(trial.food)
    ? 'Same food'
    : 'Other trials';
}

interface CandidateListProps {
  trial: Trial;
}

export default function CandidateList({ trial }: CandidateListProps) {
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useComparisonCandidatesQuery(trial.id, searchText);

  function openComparison(candidate: Trial): void {
    const [a, b] = sortOldestFirst(trial, candidate);
    navigation.replace('Compare', { trialIdA: a.id, trialIdB: b.id });
  }

  function renderCandidate({ item, index }: ListRenderItemInfo<Trial>) {
    const groupLabel = getGroupLabel(trial, item);
    const previous = query.data?.[index - 1];
    const startsGroup =
      !previous || getGroupLabel(trial, previous) !== groupLabel;
    return (
      <View className="gap-2">
        {startsGroup && <SectionLabel label={groupLabel} />}
        <TrialCard trial={item} onPress={() => openComparison(item)} />
      </View>
    );
  }

  return (
    <>
      <View className="gap-3 px-5 pb-1">
        <AppText color="foreground-muted" numberOfLines={2}>
          {joinParts(trial.food, formatTemperatureAndDuration(trial))}
        </AppText>
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      <PagedTrialList
        query={query}
        criteriaKey={searchText}
        renderItem={renderCandidate}
        emptyState={
          <NoMatchState
            message={`No other trial’s food or appliance matches “${searchText.trim()}”.`}
            actionLabel="Show all trials"
            onPress={() => setSearchText('')}
          />
        }
      />
    </>
  );
}
