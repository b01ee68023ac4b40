import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { warmMarkdown } from '@/markup/markdown';
import { shellDocument } from './shell';
import { t } from './strings';
import { Surface } from './Surface';

/** Long enough for the first screen to have drawn and refreshed. */
const delayMs = 1000;
const ignore = () => {};

/**
 * Starts the Markdown parser and the web view's process ahead of the first thread, and keeps that process
 * alive between threads. Mount it once, behind the signed-in screens.
 */
export function FrameWarmer() {
  const [shell, setShell] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      warmMarkdown();
      // A browser has no web view to start.
      if (Platform.OS !== 'web') setShell(shellDocument(randomUUID()));
    }, delayMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-hidden style={styles.hidden}>
      {shell && <Surface shell={shell} title={t('standby')} dark={false} onMessage={ignore} />}
    </View>
  );
}

// With `display: 'none'`, the native view would never be created.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
