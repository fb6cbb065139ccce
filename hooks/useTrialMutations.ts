import { useRepositories } from '../contexts/RepositoriesContext';
import { queryKeys } from '../services/queryKeys';
import type { TrialWriter } from '../services/trialRepository';
import { useWrite } from './useWrite';

// Saving or deleting a trial also deletes its snapshots.
const AFFECTED_KEYS = [queryKeys.trials.all, queryKeys.newestSnapshot];

export function useTrialMutations(): TrialWriter {
  const { trials } = useRepositories();
  return {
    createTrial: useWrite(trials.createTrial, AFFECTED_KEYS),
    updateSetup: useWrite(trials.updateSetup, AFFECTED_KEYS),
    saveResult: useWrite(trials.saveResult, AFFECTED_KEYS),
    cloneTrial: useWrite(trials.cloneTrial, AFFECTED_KEYS),
    markPreferred: useWrite(trials.markPreferred, AFFECTED_KEYS),
    unmarkPreferred: useWrite(trials.unmarkPreferred, AFFECTED_KEYS),
    deleteTrial: useWrite(trials.deleteTrial, AFFECTED_KEYS),
  };
}
