/* eslint import/no-unresolved: ['error', { ignore: ['/generated/'] }] -- made by the build */
import { WebView } from 'react-native-webview';
import scannerPage from '../../generated/scannerPage';

// A WebView offers the camera only to a secure origin. Nothing is loaded from this address.
const SOURCE = { html: scannerPage, baseUrl: 'https://localhost/' };
const STYLE = { flex: 1, backgroundColor: 'black' };

/**
 * The camera with a frame for the passport's zone. Mount it once permission is granted. It calls
 * `onRead(lines)`, or `onError('denied' | 'unavailable')`. Mount it afresh to scan again.
 */
export default function MrzCamera({ onRead, onError }) {
  const reportUnavailable = () => onError('unavailable');
  const handleMessage = ({ nativeEvent }) => {
    const { lines, reason } = JSON.parse(nativeEvent.data);
    if (lines) onRead(lines);
    else onError(reason);
  };

  return (
    <WebView
      source={SOURCE}
      style={STYLE}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grant"
      scrollEnabled={false}
      onMessage={handleMessage}
      onError={reportUnavailable}
      onRenderProcessGone={reportUnavailable}
      onContentProcessDidTerminate={reportUnavailable}
    />
  );
}
