// Finds the QR codes in a file and draws its pages, away from the process that answers requests.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { imagePages, pdfPages, refusal, typeOf } from './pages.js';

const PAGE_PIXELS = 2000;
const PREVIEW = { pages: 3, pagePixels: 900, codePixels: 240 };

// Left alone, the library would fetch this from a CDN.
const wasmFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

const pictureOf = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();

async function encode(picture, pixels, format) {
  const reduced = picture.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
  return { type: `image/${format}`, bytes: await reduced.toFormat(format).toBuffer() };
}

function cropAround(page, position) {
  const corners = Object.values(position);
  const span = (axis, size) => {
    const values = corners.map((corner) => corner[axis]);
    const margin = Math.ceil((Math.max(...values) - Math.min(...values)) / 8) + 1;
    const start = Math.max(0, Math.min(...values) - margin);
    return [start, Math.min(size, Math.max(...values) + margin) - start];
  };
  const [[left, width], [top, height]] = [span('x', page.width), span('y', page.height)];
  return encode(pictureOf(page).extract({ left, top, width, height }), PREVIEW.codePixels, 'png');
}

async function readFile({ bytes, preview }) {
  const type = typeOf(bytes);
  const format = type === 'image/jpeg' ? 'jpeg' : 'png';
  const codes = new Map();
  const pages = [];
  let number = 0;
  for await (const page of type === 'application/pdf' ? pdfPages(bytes) : imagePages(bytes)) {
    number += 1;
    const found = await readBarcodes(page, { formats: ['QRCode'], textMode: 'Plain' });
    for (const { text, position } of found) {
      if (!text || codes.has(text)) continue;
      codes.set(text, { text, page: number, image: preview && (await cropAround(page, position)) });
    }
    if (preview && number > PREVIEW.pages) continue;
    pages.push(await encode(pictureOf(page), preview ? PREVIEW.pagePixels : PAGE_PIXELS, format));
  }
  if (codes.size === 0) {
    throw refusal('no_qr_code', 'No QR code can be read in this file. Upload the official PDF.');
  }
  return { type, codes: [...codes.values()], pages };
}

// The server may have gone by the time that there is an answer.
const answer = (message) => process.send(message, () => {});

process.on('message', async ({ bytes, preview }) => {
  try {
    answer({ result: await readFile({ bytes: Buffer.from(bytes), preview }) });
  } catch (error) {
    const message = `The file is damaged or locked, and cannot be opened: ${error.message}`;
    answer({
      refusal: error.refusal ?? refusal('unreadable_file', message).refusal,
    });
  }
});
