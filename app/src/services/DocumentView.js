import { useEffect, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';

const pageHtml = (pages) => `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=4">
<style>body { margin: 0 } img { display: block; width: 100% } img + img { margin-top: 8px }</style>
${pages.map((uri) => `<img src="${uri.replace(/"/g, '%22')}">`).join('')}`;

// Zooms about the middle of the view. A new source would reload the page and lose the place.
const updateScript = (zoom, label) => `(function (zoom, label) {
  var root = document.documentElement;
  var middleX = root.clientWidth / 2;
  var middleY = root.clientHeight / 2;
  var growth = zoom / (window.shownZoom || 1);
  var left = (window.scrollX + middleX) * growth - middleX;
  var top = (window.scrollY + middleY) * growth - middleY;
  window.shownZoom = zoom;
  document.body.style.width = zoom * 100 + '%';
  window.scrollTo(left, top);
  for (var image of document.images) image.alt = label;
})(${Number(zoom)}, ${JSON.stringify(label)}); true;`;

export default function DocumentView({ pages, zoom = 1, label }) {
  const webView = useRef(null);
  const source = useMemo(() => ({ html: pageHtml(pages) }), [pages]);
  const update = updateScript(zoom, label);

  useEffect(() => {
    webView.current.injectJavaScript(update);
  }, [update]);

  return (
    <WebView
      ref={webView}
      source={source}
      accessibilityLabel={label}
      onLoadEnd={() => webView.current?.injectJavaScript(update)}
      // An address outside the whitelist would be opened in the browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      // On Android, a zoomed page takes drags that would otherwise swipe to the next traveller.
      nestedScrollEnabled={zoom > 1}
    />
  );
}
