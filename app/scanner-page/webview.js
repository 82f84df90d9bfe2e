// The entry point of the page that runs in the phone's WebView.
import { startScan } from './camera.js';

const tellApp = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

startScan(document.body, {
  onRead: (lines) => tellApp({ lines }),
  onError: (reason) => tellApp({ reason }),
});
