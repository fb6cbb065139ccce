import { useRepositories } from '../contexts/RepositoriesContext';
import type { Trial } from '../domain/trial';

/** Returns a lookup of the trial that must lose its star to `trialId`. */
export function useFindPreferredConflict(): (
  trialId: string,
  food: string,
) => Promise<Trial | null> {
  const { trials } = useRepositories();
  return async (trialId, food) => {
    const preferredTrial = await trials.findPreferredTrial(food);
    return preferredTrial?.id === trialId ? null : preferredTrial;
  };
}
