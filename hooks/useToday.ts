import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** Re-renders the caller when the app resumes on a later day. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToAppState, getStartOfToday));
}
