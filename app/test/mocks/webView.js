import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();
export const postMessage = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript, postMessage }));
  return <View testID="web-view" {...props} />;
}

export default WebView;
