// The little of React Native that the layers below React use, for tests that run on plain Node.
import { subscribe } from './phone';

export const Platform = {
  OS: 'ios',
  select: (choices: Record<string, unknown>) => choices.ios ?? choices.native ?? choices.default,
};

export const AppState = {
  currentState: 'active',
  addEventListener: (_event: string, listener: () => void) => subscribe('appState', listener),
};

export const Linking = { openURL: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) };
