import type { TrialFilter } from '../../domain/trial';

export const FILTER_LABELS: Record<TrialFilter, string> = {
  all: 'All',
  drafts: 'Drafts',
  completed: 'Completed',
  preferred: 'Preferred',
};
