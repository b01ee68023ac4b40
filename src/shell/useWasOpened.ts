import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

let wasOpened = Platform.OS !== 'ios';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS mounts the root view even when it wakes the app only to poll. No screen should load then. */
export const useWasOpened = () =>
  useSyncExternalStore(subscribe, () => (wasOpened ||= AppState.currentState !== 'background'));
