import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { showFlashMessage } from '../flashMessages';

/** Replaces the screen of a deleted trial. Returns to the list once focused. */
export default function MissingTrialRedirect() {
  const navigation = useRootNavigation();
  useFocusEffect(
    useCallback(() => {
      showFlashMessage('Trial no longer exists');
      navigation.popToTop();
    }, [navigation]),
  );
  return null;
}
