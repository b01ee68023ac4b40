import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * A View, found by the test id "webview", that keeps the web view's props. What the app sent to the page is
 * in `props.messages` and `props.scripts`; answer with `fireEvent(view, 'message', { nativeEvent: { data } })`.
 */
export function WebView({ ref, ...props }: { ref?: Ref<unknown> }) {
  const [sent] = useState({ messages: [] as string[], scripts: [] as string[] });
  useImperativeHandle(ref, () => ({
    postMessage: (message: string) => sent.messages.push(message),
    injectJavaScript: (script: string) => sent.scripts.push(script),
    reload() {},
  }));
  return <View testID="webview" {...props} {...sent} />;
}

export default WebView;
