import { chromium, test } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.js';
import { writePassportVideo } from './passport-image.js';

/** A browser whose camera faces a passport with these lines. `answer` is to its permission prompt. */
export async function launchFacing(lines, { view, answer = 'allow' } = {}) {
  const video = test.info().outputPath('passport.mjpeg');
  await writePassportVideo(video, lines, view);
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--use-fake-device-for-media-stream',
      `--use-fake-ui-for-media-stream=${answer}`,
      `--use-file-for-fake-video-capture=${video}`,
    ],
  });
}
