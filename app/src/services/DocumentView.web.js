import { useEffect, useLayoutEffect, useRef } from 'react';

const MAX_ZOOM = 4;

const styles = {
  frame: { position: 'relative', flex: 1, alignSelf: 'stretch', height: '100%', minHeight: 0 },
  // Leaving pinch-zoom out of touchAction keeps the browser from zooming the whole app.
  view: { position: 'absolute', inset: 0, overflow: 'auto', touchAction: 'pan-x pan-y' },
  sheet: { display: 'grid', gap: 8 },
  page: { width: '100%' },
};

const zoomOf = (view) => parseFloat(view.firstChild.style.width || '100') / 100;

/** Keeps what is under the point (x, y) of the view in place. */
function zoomTo(view, wanted, x = view.clientWidth / 2, y = view.clientHeight / 2) {
  const zoom = Math.min(Math.max(wanted, 1), MAX_ZOOM);
  const growth = zoom / zoomOf(view);
  const left = (view.scrollLeft + x) * growth - x;
  const top = (view.scrollTop + y) * growth - y;
  view.firstChild.style.width = `${zoom * 100}%`;
  view.scrollTo(left, top);
}

function listenForPinch(view) {
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  const spreadOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  let lastSpread;

  function pinch(event, factor, clientX, clientY) {
    if (event.cancelable) event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    zoomTo(view, zoomOf(view) * factor, clientX - left, clientY - top);
  }

  function onTouch(event) {
    if (event.touches.length !== 2) return;
    const [a, b] = event.touches;
    const spread = spreadOf([a, b]);
    if (event.type === 'touchmove' && lastSpread) {
      pinch(event, spread / lastSpread, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2);
    }
    lastSpread = spread;
  }

  // A pinch on a trackpad arrives as the wheel with Ctrl held.
  function onWheel(event) {
    if (event.ctrlKey) pinch(event, Math.exp(-event.deltaY / 200), event.clientX, event.clientY);
  }

  view.addEventListener('touchstart', onTouch, options);
  view.addEventListener('touchmove', onTouch, options);
  view.addEventListener('wheel', onWheel, options);
  return () => listening.abort();
}

export default function DocumentView({ pages, zoom = 1, label }) {
  const view = useRef(null);

  useLayoutEffect(() => zoomTo(view.current, zoom), [zoom]);
  useEffect(() => listenForPinch(view.current), []);

  return (
    <div style={styles.frame}>
      <div ref={view} role="region" aria-label={label} tabIndex={0} dir="ltr" style={styles.view}>
        <div style={styles.sheet}>
          {pages.map((uri, index) => (
            <img key={index} src={uri} alt={label} data-testid="card-page" style={styles.page} />
          ))}
        </div>
      </div>
    </div>
  );
}
