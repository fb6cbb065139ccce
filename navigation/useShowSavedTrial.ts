import { CommonActions } from '@react-navigation/native';
import type { RootStackParamList } from './types';
import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that closes the current form and shows the trial's Detail.
 * A new Detail also replaces the screen that opened the form (Prompts, or the
 * Detail of a clone's parent), so that a run of trials does not deepen the stack.
 */
export function useShowSavedTrial(): (trialId: string) => void {
  const navigation = useRootNavigation();

  return trialId => {
    const state = navigation.getState();
    const opener = state.routes.at(-2)!;
    const isOwnDetail =
      opener.name === 'TrialDetail' &&
      (opener.params as RootStackParamList['TrialDetail']).trialId === trialId;
    if (isOwnDetail) {
      navigation.goBack();
      return;
    }

    const keptRoutes = state.routes.slice(
      0,
      opener.name === 'TrialList' ? -1 : -2,
    );
    navigation.dispatch(
      CommonActions.reset({
        ...state,
        index: keptRoutes.length,
        routes: [...keptRoutes, { name: 'TrialDetail', params: { trialId } }],
      }),
    );
  };
}
