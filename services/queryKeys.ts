import type { SnapshotKey } from '../domain/snapshot';
import type { TrialFilter } from '../domain/trial';
import type { NameField } from './trialRepository';

export const queryKeys = {
  storage: ['storage'],
  defaultUnit: ['defaultUnit'],
  prompts: ['prompts'],
  newestSnapshot: ['newestSnapshot'],
  snapshot: (key: SnapshotKey) => ['snapshot', key],
  trials: {
    all: ['trials'],
    counts: ['trials', 'counts'],
    list: (filter: TrialFilter, searchText: string) => [
      'trials',
      'list',
      filter,
      searchText,
    ],
    candidates: (trialId: string, searchText: string) => [
      'trials',
      'candidates',
      trialId,
      searchText,
    ],
    detail: (trialId: string) => ['trials', 'detail', trialId],
    lineage: (trialId: string) => ['trials', 'lineage', trialId],
    suggestions: (field: NameField, text: string) => [
      'trials',
      'suggestions',
      field,
      text,
    ],
  },
};
