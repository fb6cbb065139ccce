import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRepositories } from '../contexts/RepositoriesContext';
import { buildLineage, type LineageNode } from '../domain/lineage';
import type { Trial, TrialFilter } from '../domain/trial';
import { queryKeys } from '../services/queryKeys';
import type {
  NameField,
  TrialCounts,
  TrialDetail,
  TrialPage,
} from '../services/trialRepository';

export type TrialPagesQuery = UseInfiniteQueryResult<Trial[]>;

function flattenPages(data: InfiniteData<TrialPage>): Trial[] {
  return data.pages.flatMap(page => page.trials);
}

function useTrialPagesQuery(
  queryKey: QueryKey,
  loadPage: (cursor: number | null) => Promise<TrialPage>,
): TrialPagesQuery {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useTrialListQuery(
  filter: TrialFilter,
  searchText: string,
): TrialPagesQuery {
  const { trials } = useRepositories();
  return useTrialPagesQuery(queryKeys.trials.list(filter, searchText), cursor =>
    trials.listTrials({ filter, searchText, cursor }),
  );
}

export function useComparisonCandidatesQuery(
  trialId: string,
  searchText: string,
): TrialPagesQuery {
  const { trials } = useRepositories();
  return useTrialPagesQuery(
    queryKeys.trials.candidates(trialId, searchText),
    cursor => trials.listComparisonCandidates({ trialId, searchText, cursor }),
  );
}

export function useTrialCountsQuery(): UseQueryResult<TrialCounts> {
  const { trials } = useRepositories();
  return useQuery({
    queryKey: queryKeys.trials.counts,
    queryFn: () => trials.countTrials(),
  });
}

/** The data is null when the trial has been deleted. */
export function useTrialDetailQuery(
  trialId: string,
): UseQueryResult<TrialDetail | null> {
  const { trials } = useRepositories();
  return useQuery({
    queryKey: queryKeys.trials.detail(trialId),
    queryFn: () => trials.findTrialDetail(trialId),
  });
}

/** The data is empty when the trial has been deleted. */
export function useLineageQuery(
  trialId: string,
): UseQueryResult<LineageNode[]> {
  const { trials } = useRepositories();
  return useQuery({
    queryKey: queryKeys.trials.lineage(trialId),
    queryFn: async () => buildLineage(await trials.listLineageMembers(trialId)),
  });
}

export function useNameSuggestionsQuery(
  field: NameField,
  text: string,
): UseQueryResult<string[]> {
  const { trials } = useRepositories();
  return useQuery({
    queryKey: queryKeys.trials.suggestions(field, text),
    queryFn: () => trials.listNameSuggestions(field, text),
    placeholderData: keepPreviousData,
  });
}
