import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MarkdownView } from './MarkdownView';
import { t } from './strings';

/** Long enough for the first screen to have drawn and refreshed. */
const delayMs = 1000;
const sample = '# a\n\n- [x] **b** `c` [d](e) #1 @f https://g.example <b>h</b> • i\n\n> j\n\n```\nk\n```';

/**
 * Draws a sample out of sight, so that the parser, the fonts and the web view's process are ready for the
 * first thread. On a phone it stays, to keep that process alive. Mount it once, behind the screens.
 */
export function FrameWarmer() {
  const [warming, setWarming] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWarming(true), delayMs);
    return () => clearTimeout(timer);
  }, []);

  if (!warming) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <MarkdownView
        title={t('standby')}
        text={sample}
        context={{ mode: 'comment', repo: 'a/b' }}
        onSeen={() => setWarming(Platform.OS !== 'web')}
      />
    </View>
  );
}

// With `display: 'none'`, the native view would never be created.
const styles = StyleSheet.create({
  hidden: { opacity: 0, position: 'absolute', width: 200, height: 200, pointerEvents: 'none' },
});
