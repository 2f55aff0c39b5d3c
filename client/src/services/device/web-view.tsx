import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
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
  useImperativeHandle(ref, () => ({
    postMessage: (message) => nativeRef.current?.postMessage(message),
  }));

  return (
    <NativeWebView
      {...props}
      ref={nativeRef}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      scrollEnabled={false}
      nestedScrollEnabled
    />
  );
}
