import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/services/device/web-view';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

export function WebView({
  ref,
  source,
  onMessage,
  accessibilityLabel,
  style,
}: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage({ nativeEvent: { data: event.data } });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
