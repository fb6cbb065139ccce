import { CommonActions } from '@react-navigation/native';
import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that closes the current form and shows the trial's Detail.
 * Back from there leads to neither the form nor Prompts.
 */
export function useShowSavedTrial(): (trialId: string) => void {
  const navigation = useRootNavigation();

  return trialId => {
    const state = navigation.getState();
    const earlierRoutes = state.routes
      .slice(0, -1)
      .filter(route => route.name !== 'Prompts');
    const opener = earlierRoutes.at(-1);
    const openerParams = opener?.params as { trialId?: string } | undefined;

    if (opener?.name === 'TrialDetail' && openerParams?.trialId === trialId) {
      navigation.goBack();
    } else {
      navigation.dispatch(
        CommonActions.reset({
          ...state,
          index: earlierRoutes.length,
          routes: [
            ...earlierRoutes,
            { name: 'TrialDetail', params: { trialId } },
          ],
        }),
      );
    }
  };
}
