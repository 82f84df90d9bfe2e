// From the pixels of one frame to the two lines of a passport's zone.
import { findBlobs } from './blobs.js';
import { PLAIN_POSE, climb, rankCharacters, readCell } from './cells.js';
import { findGrids } from './grid.js';
import { makeTemplateSets } from './templates.js';

// Check digits play no part in acceptance: a wrong one must reach the traveller.
const LOWEST_SCORE = 0.8;
const SMALLEST_LEAD = 0.02;

// Ordinary print first, then blurred print whose characters touch, then faint print.
const INK_LEVELS = [0.85, 0.72, 0.93];
const MOST_GRIDS = 2;

const LETTERS = '<ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DIGITS = '<0123456789';
const KINDS = { a: LETTERS, 9: DIGITS, x: LETTERS + DIGITS.slice(1), s: '<FMX' };
const LAYOUT = ['a'.repeat(44), 'xxxxxxxxx9aaa9999999s9999999xxxxxxxxxxxxxx99'];

// A page that leans away has squat print, and at the wrong height a 0 passes for an O.
const FIRST_POSES = [0.7, 0.85, 1, 1.15].map((scaleY) => ({ ...PLAIN_POSE, scaleY }));

let templateSets;

function bestOf(choices, scoreOf) {
  const scores = choices.map(scoreOf);
  return choices[scores.indexOf(Math.max(...scores))];
}

/** Finds the size and weight of this passport's print, from a sample of its cells. */
function calibrate(frame, rows) {
  templateSets ??= makeTemplateSets();
  const sample = [...rows[0].slice(0, 12), ...rows[1].slice(0, 28)].filter((_, i) => i % 3 === 0);
  const fit = (pose, templates) =>
    sample.reduce((sum, cell) => sum + rankCharacters(frame, cell, pose, templates)[0].score, 0);
  const fitOfPose = (pose) => fit(pose, templateSets[1]);
  const axes = ['shiftY', 'scaleY', 'scaleX', 'scaleY'];
  const { pose } = climb(bestOf(FIRST_POSES, fitOfPose), axes, 0.04, fitOfPose);
  return { pose, templates: bestOf(templateSets, (templates) => fit(pose, templates)) };
}

function readGrid(frame, grid) {
  const rows = grid.map((row, line) =>
    row.map((cell, place) => ({ ...cell, allowed: KINDS[LAYOUT[line][place]] })),
  );
  const { pose, templates } = calibrate(frame, rows);
  const read = rows.map((row) => row.map((cell) => readCell(frame, cell, pose, templates)));
  const lines = read.map((row) => row.map(({ char }) => char).join(''));
  const score = Math.min(...read.flat().map((cell) => cell.score));
  const lead = Math.min(...read.flat().map((cell) => cell.lead));
  const clear = lines[0][0] === 'P' && score >= LOWEST_SCORE && lead >= SMALLEST_LEAD;
  return { lines, score, lead, clear };
}

/** Turns a canvas's ImageData into the frame that `readZone` takes. */
export function toGrey({ data, width, height }) {
  const pixels = new Uint8Array(width * height);
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] = (data[4 * i] + 2 * data[4 * i + 1] + data[4 * i + 2]) >> 2;
  }
  return { pixels, width, height };
}

/**
 * Reads a grey frame, `{ pixels, width, height }`. Gives null where it finds no zone, and otherwise
 * the `lines`, the worst cell's `score`, the narrowest `lead` of a character over its rival, and
 * whether the reading is `clear` enough to accept.
 */
export function readZone(frame) {
  let best = null;
  for (const inkLevel of INK_LEVELS) {
    for (const grid of findGrids(findBlobs(frame, inkLevel)).slice(0, MOST_GRIDS)) {
      const reading = readGrid(frame, grid);
      if (reading.clear) return reading;
      if (!best || reading.score > best.score) best = reading;
    }
  }
  return best;
}
