import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

export interface WebViewHandle {
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { html: string };
  onMessage: (event: { nativeEvent: { data: string } }) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a local page, which cannot navigate to any other. */
export function WebView({ ref, ...props }: WebViewProps): ReactNode {
  const nativeRef = useRef<NativeWebView>(null);
  const [mountCount, setMountCount] = useState(0);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => nativeRef.current?.postMessage(message),
  }));

  // A view whose process the system ended stays blank, and Android cannot reload it.
  const remountWebView = (): void => setMountCount((count) => count + 1);

  return (
    <NativeWebView
      key={mountCount}
      {...props}
      ref={nativeRef}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      // Android would otherwise enlarge the text of fixed-size controls with the phone's text size.
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}
