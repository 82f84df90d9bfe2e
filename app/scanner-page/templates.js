// The glyphs as a camera would see them, ready to be correlated with a cell.
import { GLYPHS, GLYPH_HEIGHT, GLYPH_WIDTH } from './glyphs.js';

const SHRINK = 2;
export const PATCH_WIDTH = GLYPH_WIDTH / SHRINK;
export const PATCH_HEIGHT = GLYPH_HEIGHT / SHRINK;

// Blur is in glyph pixels. A gain above 1 spreads the ink, as heavy print does.
const LOOKS = [
  { blur: 1.2, gain: 1 },
  { blur: 2, gain: 1 },
  { blur: 3, gain: 1 },
  { blur: 1.8, gain: 2 },
];

/** A glyph's pixels, row by row: 1 for ink and 0 for paper. */
export function glyphPixels(char) {
  const bits = [...GLYPHS[char]].flatMap((hex) => [8, 4, 2, 1].map((b) => parseInt(hex, 16) & b));
  return Float32Array.from(bits, Math.sign);
}

/** Gives a patch zero mean and unit length, in place, so that a dot product is a correlation. */
export function normalise(patch) {
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < patch.length; i++) {
    sum += patch[i];
    squares += patch[i] * patch[i];
  }
  const mean = sum / patch.length;
  const scale = 1 / Math.sqrt(Math.max(1e-6, squares - sum * mean));
  for (let i = 0; i < patch.length; i++) patch[i] = (patch[i] - mean) * scale;
  return patch;
}

/** Blurs and shrinks each row, and turns the result on its side: twice makes a Gaussian blur. */
function blurRows(pixels, width, blur) {
  const height = pixels.length / width;
  const result = new Float32Array(pixels.length / SHRINK);
  for (let column = 0; column < width / SHRINK; column++) {
    for (let x = 0; x < width; x++) {
      const offset = (x + 0.5 - (column + 0.5) * SHRINK) / blur;
      const weight = Math.exp(-(offset ** 2) / 2) / (blur * Math.sqrt(2 * Math.PI));
      for (let y = 0; y < height; y++)
        result[column * height + y] += weight * pixels[y * width + x];
    }
  }
  return result;
}

/** For each look of print, a map from character to template. */
export function makeTemplateSets() {
  const glyphs = Object.keys(GLYPHS).map((char) => [char, glyphPixels(char)]);
  return LOOKS.map(({ blur, gain }) => {
    const template = (pixels) => {
      const blurred = blurRows(blurRows(pixels, GLYPH_WIDTH, blur), GLYPH_HEIGHT, blur);
      return normalise(blurred.map((ink) => Math.min(1, ink * gain)));
    };
    return new Map(glyphs.map(([char, pixels]) => [char, template(pixels)]));
  });
}
