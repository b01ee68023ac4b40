import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';

import { checkToken, signOut } from '@/connection/signIn';
import { signInWithBaseline } from '@/poll/baseline';

import { resetPhone } from '../fakes/phone';
import { startStandIn, type StandIn } from '../memory-forge/standIn';

export { act, fireEvent, screen };

/** Gives each test a fresh install and its own in-memory forge. Call it once, at the top of a file. */
export function withStandIn(options?: Parameters<typeof startStandIn>[0]): StandIn {
  const standIn = {} as StandIn;
  beforeEach(async () => {
    Object.assign(standIn, await startStandIn(options));
  });
  afterEach(async () => {
    await act(signOut);
    resetPhone();
    await standIn.stop();
  });
  return standIn;
}

/** Draws the whole app at a route. Unlike `renderRouter` it keeps time real, as the forge's replies are. */
export function openApp(location = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const app = render(<ExpoRoot context={getMockContext('./app')} location={location} />);
  // Replies arrive when they will, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { ...app, getPathname: () => store.getRouteInfo().pathname };
}

/** Signs in as Alice without the setup screens, then draws the app. */
export async function openSignedIn({ home, away, alice }: StandIn, route = '/', token = alice.token) {
  const addresses = [
    { endpoint: 'primary', url: home.url, headers: {} },
    { endpoint: 'fallback', url: away.url, headers: {} },
  ] as const;
  await signInWithBaseline([...addresses], await checkToken([...addresses], token));
  return openApp(route);
}

const patiently = { timeout: 30_000 };

export const findText = (text: string | RegExp) => screen.findByText(text, undefined, patiently);
export const findButton = (name: string | RegExp) => screen.findByRole('button', { name }, patiently);

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }, patiently));
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, undefined, patiently), text);
}
