// Turns an uploaded file into pictures of its pages. Runs in the reader's process.
import sharp from 'sharp';
import { MAX_MEGAPIXELS, MAX_PAGES } from './limits.js';

// About 200 dots an inch on A4, which a QR code 2 cm wide needs.
const PDF_PIXELS = 2400;
const PHOTO_PIXELS = 4000;
const SIGNATURES = {
  'application/pdf': '%PDF-',
  'image/png': '\x89PNG',
  'image/jpeg': '\xff\xd8\xff',
};

sharp.cache(false);
let pdfium;

export const refusal = (code, message, status = 422) =>
  Object.assign(new Error(message), { refusal: { code, message, status } });

/** By its first bytes, since a file's name and stated type are often wrong. */
export function typeOf(bytes) {
  const start = bytes.toString('latin1', 0, 8);
  const type = Object.keys(SIGNATURES).find((one) => start.startsWith(SIGNATURES[one]));
  if (!type) throw refusal('unsupported_file', 'The file is not a PDF, PNG or JPEG.');
  return type;
}

export async function* pdfPages(bytes) {
  pdfium ??= await (await import('@hyzyla/pdfium')).PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  try {
    if (document.getPageCount() > MAX_PAGES) {
      throw refusal('too_large', `A document may have at most ${MAX_PAGES} pages.`, 413);
    }
    for (const page of document.pages()) {
      const scale = PDF_PIXELS / Math.max(...Object.values(page.getOriginalSize()));
      yield await page.render({ scale, render: 'bitmap' });
    }
  } finally {
    document.destroy();
  }
}

export async function* imagePages(bytes) {
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refusal('too_large', `A picture may have at most ${MAX_MEGAPIXELS} megapixels.`, 413);
  }
  const { data, info } = await image
    .resize(PHOTO_PIXELS, PHOTO_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  yield { data, width: info.width, height: info.height };
}
