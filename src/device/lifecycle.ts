import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';

type Unsubscribe = () => void;

export function onNetworkChange(listener: () => void): Unsubscribe {
  let last: string | undefined;
  const subscription = addNetworkStateListener(async (state) => {
    // Android also reports each change in signal strength.
    if (Platform.OS === 'android') {
      const network = JSON.stringify([state, await getIpAddressAsync().catch(() => null)]);
      if (network === last) return;
      last = network;
    }
    listener();
  });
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
