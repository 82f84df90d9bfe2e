// Opens the rear camera and reads its frames in memory. Only the two lines ever leave this module.
import { readZone, toGrey } from './reader.js';
import { createViewfinder } from './viewfinder.js';

const MOST_PIXELS = 1280 * 1280;
const REST_BETWEEN_FRAMES_MS = 60; // Keeps the preview and taps smooth.

export const openCamera = () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } },
  });

export const closeCamera = (stream) => stream.getTracks().forEach((track) => track.stop());

export const failureReason = (error) =>
  ['NotAllowedError', 'SecurityError'].includes(error.name) ? 'denied' : 'unavailable';

/** Reads a whole picture, also the part that the screen crops. `context` is a scratch canvas's. */
export function readPicture(context, picture, fullWidth, fullHeight) {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (fullWidth * fullHeight)));
  const [width, height] = [fullWidth, fullHeight].map((side) => Math.round(side * scale));
  Object.assign(context.canvas, { width, height });
  context.drawImage(picture, 0, 0, width, height);
  return readZone(toGrey(context.getImageData(0, 0, width, height)));
}

async function nextFrame(video) {
  await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_FRAMES_MS));
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}

/** The lines, once two clear readings in a row agree. Null if the video is taken away first. */
async function agreedLines(video) {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  let previous;
  for (await nextFrame(video); video.srcObject; await nextFrame(video)) {
    const reading = readPicture(context, video, video.videoWidth, video.videoHeight);
    if (!reading?.clear) continue;
    if (reading.lines.join() === previous) return reading.lines;
    previous = reading.lines.join();
  }
  return null;
}

/**
 * Fills `parent` with the camera's picture. Calls `onRead(lines)` or `onError(reason)` once, with
 * the camera already off. Returns a function that ends the scan without either call.
 */
export function startScan(parent, { onRead, onError }) {
  const { root, video } = createViewfinder();
  parent.append(root);
  let over = false;

  function finish(report) {
    if (video.srcObject) closeCamera(video.srcObject);
    video.srcObject = null;
    root.remove();
    if (over) return;
    over = true;
    report?.();
  }

  async function scan() {
    video.srcObject = await openCamera();
    if (over) return null;
    video.srcObject.getVideoTracks()[0].onended = () => finish(() => onError('unavailable'));
    await video.play();
    return agreedLines(video);
  }

  scan().then(
    (lines) => finish(() => onRead(lines)),
    (error) => finish(() => onError(failureReason(error))),
  );
  return () => finish();
}
