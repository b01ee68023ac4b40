import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SurfaceProps } from './surfaceProps';

// The library hands any address outside this list straight to the system, whatever its scheme.
const everyOrigin = ['*'];
const onlyTheShell = ({ url }: { url: string }) => url === 'about:blank';

/** The phone's web view, locked to one document. */
export function Surface({ ref, shell, title, dark, onMessage }: SurfaceProps) {
  const view = useRef<WebView>(null);
  // A view whose process has died cannot be used again on Android, so it is replaced.
  const [generation, setGeneration] = useState(0);
  const replaceView = () => setGeneration((count) => count + 1);
  useImperativeHandle(ref, () => ({ post: (data) => view.current?.postMessage(data) }), []);

  return (
    <WebView
      key={generation}
      ref={view}
      source={{ html: shell }}
      accessibilityLabel={title}
      style={styles.clear}
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={onlyTheShell}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      automaticallyAdjustContentInsets={false}
      decelerationRate={0.998}
      indicatorStyle={dark ? 'white' : 'black'}
      // The page scales its own text, the same way on both platforms.
      textZoom={100}
      // On Android a form would otherwise take the drags meant for its preview.
      nestedScrollEnabled
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
