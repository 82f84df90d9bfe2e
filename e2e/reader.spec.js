// The page that phones run in a WebView, against Chromium's fake camera. No server takes part.
import { expect, test } from '@playwright/test';
import { scannerHtml } from '../scripts/build-scanner.js';
import { launchFacing } from './support/camera.js';
import { td3Lines, withWrongCheckDigit } from './support/passport-image.js';

const ORIGIN = 'https://localhost/';
const LINES = td3Lines({
  surname: 'OKONMAH',
  givenNames: 'IDRIS JOEL',
  sex: 'M',
  birthDate: '1979-11-02',
  nationality: 'CAN',
  passportNo: 'GO60B8S51',
  passportExpiry: '2034-05-17',
});

let html;
let browser;

test.beforeAll(async () => {
  html = await scannerHtml();
});
test.afterEach(() => browser.close());

function standInForTheApp() {
  window.messages = [];
  window.ReactNativeWebView = { postMessage: (text) => window.messages.push(JSON.parse(text)) };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wish) => (window.stream = await open(wish));
}

async function scan(lines, camera) {
  browser = await launchFacing(lines, camera);
  const page = await browser.newPage({ viewport: { width: 390, height: 700 } });
  const requests = [];
  await page.route('**', (route) => {
    requests.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: html });
  });
  await page.addInitScript(standInForTheApp);
  await page.goto(ORIGIN);
  await page.waitForFunction(() => window.messages.length);
  const seen = await page.evaluate(() => ({
    messages: window.messages,
    cameraOn: Boolean(window.stream?.active),
  }));
  return { ...seen, requests };
}

const onlyTells = (message) => ({ messages: [message], cameraOn: false, requests: [ORIGIN] });

for (const [shape, view] of Object.entries({
  'large portrait': { width: 1080, height: 1920, span: 0.8, tilt: -6 },
  'small landscape': { width: 640, height: 480, span: 0.85, tilt: 3 },
})) {
  test(`hands back only the two lines of a ${shape} video, and stops the camera`, async () => {
    expect(await scan(LINES, { view })).toEqual(onlyTells({ lines: LINES }));
  });
}

test('reads a wrong check digit as it is printed', async () => {
  const lines = withWrongCheckDigit(LINES, 'birthDate');
  expect(await scan(lines)).toEqual(onlyTells({ lines }));
});

test('reports a refused camera', async () => {
  expect(await scan(LINES, { answer: 'deny' })).toEqual(onlyTells({ reason: 'denied' }));
});
