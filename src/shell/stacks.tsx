import { Stack, useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { PlacementContext } from '@/components/placement';
import { serverStore } from '@/stores/server';
import { CrashedScreen } from './fallbackScreens';

const inBrowser = Platform.OS === 'web';

function HiddenWhenCovered({ children }: { children: ReactNode }) {
  return <View style={[styles.fill, !useIsFocused() && styles.covered]}>{children}</View>;
}

// The browser's stack takes a covered screen out of the layout unless the one above is "transparent".
const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // From anywhere but the edge, a swipe belongs to the row under it.
  fullScreenGestureEnabled: false,
  presentation: inBrowser ? 'transparentModal' : 'card',
};
const stackProps = {
  screenOptions,
  screenLayout: inBrowser
    ? ({ children }: { children: ReactElement }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>
    : undefined,
  unstable_screenErrorBoundary: CrashedScreen,
};

export function RootStack() {
  const signedIn = useStore(serverStore, ({ server }) => server !== null);
  return (
    <Stack {...stackProps}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(tabs)" />
        {/* A card, not a system sheet: notes and dialogs stay above it, and no stray swipe drops a form. */}
        <Stack.Screen name="(modals)" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="welcome" />
        {/* A swipe would leave all three steps at once, and what was typed in them. */}
        <Stack.Screen name="setup" options={{ gestureEnabled: false }} />
      </Stack.Protected>
    </Stack>
  );
}

export function TabStack() {
  return <Stack {...stackProps} />;
}

export function ModalStack() {
  return (
    <PlacementContext value="modal">
      <Stack {...stackProps} />
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `outOfSight` would have the browser style every row again before it draws the screen above.
  // This makes a list slow to measure instead, so it does not suit tabs, which fill while hidden.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
