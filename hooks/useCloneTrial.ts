import { useScreenAction } from './useScreenAction';
import { useTrialMutations } from './useTrialMutations';
import type { RootStackParamList } from '../navigation/types';

/** Returns a handler that writes the clone and passes its form's params on. */
export function useCloneTrial(
  trialId: string,
  openForm: (params: RootStackParamList['EditTrial']) => void,
): () => Promise<void> {
  const { cloneTrial } = useTrialMutations();
  return useScreenAction(async () => {
    openForm({ trialId: await cloneTrial(trialId), isNewClone: true });
  });
}
