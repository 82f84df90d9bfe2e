// The camera's picture, with a frame to hold the zone in. The app draws the words around it.

const FILL = { position: 'absolute', inset: '0', width: '100%', height: '100%' };

// Styles are set as properties, which a strict content security policy allows.
function element(tag, style) {
  const node = document.createElement(tag);
  Object.assign(node.style, style);
  return node;
}

export function createViewfinder() {
  const root = element('div', { ...FILL, overflow: 'hidden', background: 'black' });
  const video = element('video', { ...FILL, objectFit: 'cover', opacity: '0' });
  Object.assign(video, { muted: true, autoplay: true, playsInline: true });
  // Android draws a grey play button on a video that has not started.
  video.onplaying = () => (video.style.opacity = '1');
  const frame = element('div', {
    position: 'absolute',
    top: '50%',
    left: '50%',
    transform: 'translate(-50%, -50%)',
    width: 'min(90%, 640px)',
    aspectRatio: '5',
    border: '2px solid white',
    borderRadius: '12px',
    boxShadow: '0 0 0 100vmax rgba(0, 0, 0, 0.5)',
  });
  root.setAttribute('aria-hidden', 'true');
  root.append(video, frame);
  return { root, video };
}
