import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../../src/services/device/web-view';

/** A test sends the page's messages with `fireEvent(view, 'message', { nativeEvent: { data } })`. */
export function WebView({ ref, accessibilityLabel }: WebViewProps) {
  useImperativeHandle(ref, () => ({ postMessage: jest.fn() }));
  return <View accessibilityLabel={accessibilityLabel} />;
}
