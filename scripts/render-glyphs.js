// Rewrites app/scanner-page/glyphs.js. Needs the OCR-B font (Debian: fonts-ocr-b) and Chromium.
import { readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.js';

const fontFile = process.argv[2] ?? '/usr/share/fonts/opentype/ocr-b/OCRB.otf';
const CELL = { width: 32, height: 44, chars: '<0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ' };

async function drawGlyphs({ font, width, height, chars }) {
  document.fonts.add(await new FontFace('zone', new Uint8Array(font)).load());
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.font = '100px zone';
  context.font = `${(100 * width) / context.measureText('H').width}px zone`;
  const baseline = (height + context.measureText('H').actualBoundingBoxAscent) / 2;
  return [...chars].map((char) => {
    context.clearRect(0, 0, width, height);
    context.fillText(char, 0, baseline);
    const alpha = context.getImageData(0, 0, width, height).data.filter((_, i) => i % 4 === 3);
    const bits = Array.from(alpha, (value) => value >> 7).join('');
    return [char, bits.replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16))];
  });
}

const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--disable-background-networking'],
});
const page = await browser.newPage();
const glyphs = await page.evaluate(drawGlyphs, { ...CELL, font: [...(await readFile(fontFile))] });
await browser.close();

await writeFile(
  new URL('../app/scanner-page/glyphs.js', import.meta.url),
  `// Written by scripts/render-glyphs.js from the OCR-B font by Norbert Schwarz ("You may freely use,
// modify and/or distribute this file, without limitation") and Matthew Skala (public domain).

export const GLYPH_WIDTH = ${CELL.width};
export const GLYPH_HEIGHT = ${CELL.height};

// One bit a pixel, row by row, in hexadecimal. A glyph is as wide as the font's pitch.
// prettier-ignore
export const GLYPHS = {
${glyphs.map(([char, hex]) => `  '${char}': '${hex}',`).join('\n')}
};
`,
);
