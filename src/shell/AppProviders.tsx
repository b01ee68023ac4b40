import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from '@/components/keyboard';
import { DialogHost } from '@/components/Dialog';
import { NoteHost } from '@/components/NoteHost';
import { TapShield } from '@/components/TapShield';
import { queryClient } from '@/queries/client';
import { fontFiles } from '@/styles/typography';
import { ThemeRoot } from './ThemeRoot';
import { useWasOpened } from './useWasOpened';

void preventAutoHideAsync();

/** Everything that screens rely on, except the safe area, which the router supplies. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A phone does not redraw text when a font arrives, and reads the bundled files in a moment.
  const hasFonts = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  const ready = useWasOpened() && hasFonts;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeRoot>
            {/* The whole app ends above the keyboard, so no screen has to make room for it. */}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <View style={styles.fill}>
                {children}
                <NoteHost />
              </View>
            </KeyboardAvoidingView>
            <TapShield />
            <DialogHost />
          </ThemeRoot>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
