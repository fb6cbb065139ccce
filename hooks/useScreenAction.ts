import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import {
  showFlashMessage,
  WRITE_FAILED_MESSAGE,
} from '../components/flashMessages';

/**
 * Wraps a write that a tap starts. A repeated tap is ignored while `action`
 * runs and after it has navigated away. A rejection shows `failureMessage`.
 */
export function useScreenAction(
  action: () => Promise<unknown>,
  failureMessage: string = WRITE_FAILED_MESSAGE,
): () => Promise<void> {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current || !navigation.isFocused()) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } catch {
      showFlashMessage(failureMessage);
    } finally {
      isRunningRef.current = false;
    }
  };
}
