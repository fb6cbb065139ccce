import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Repositories } from '../services/storage';

/** Runs a deferred compaction when the app goes to the background. */
export function useBackgroundCompaction(repositories?: Repositories): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        repositories?.runDeferredCompaction();
      }
    });
    return () => subscription.remove();
  }, [repositories]);
}
