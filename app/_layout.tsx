import { AppProviders, RootStack } from '@/shell';

// A modal opened by a link still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
