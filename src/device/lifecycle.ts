import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

type Unsubscribe = () => void;

export function onNetworkChange(listener: () => void): Unsubscribe {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}

/** Reports moves between foreground and background, not the brief "inactive" of a system sheet. */
export function onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe {
  let inForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || inForeground === (state === 'active')) return;
    inForeground = state === 'active';
    listener(inForeground);
  });
  return () => subscription.remove();
}
