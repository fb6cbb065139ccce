import { showFlashMessage } from '../components/flashMessages';
import { INITIAL_UNIT } from '../domain/settings';
import { queryKeys } from '../services/queryKeys';
import { resetTrialList } from '../stores/trialListStore';
import { useSaveDefaultUnit } from './useDefaultUnit';
import { useWrite } from './useWrite';

/** Runs `clearDatabase`, then resets the state that is kept outside it. */
export function useResetAllData(
  clearDatabase: () => Promise<void>,
): () => Promise<void> {
  const saveDefaultUnit = useSaveDefaultUnit();
  return useWrite(async () => {
    await clearDatabase();
    resetTrialList();
    // The trials are gone by now, so this failure must not fail the reset.
    await saveDefaultUnit(INITIAL_UNIT).catch(() =>
      showFlashMessage(
        'Your trials were deleted, but the default unit couldn’t be reset.',
      ),
    );
  }, [queryKeys.trials.all, queryKeys.prompts, queryKeys.newestSnapshot]);
}
