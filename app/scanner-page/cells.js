// Names the character in one cell of the grid, by correlation with the templates.
import { PATCH_HEIGHT, PATCH_WIDTH, normalise } from './templates.js';

/** How a glyph sits in its cell: shifts in pitches, and sizes against the font's own. */
export const PLAIN_POSE = { shiftX: 0, shiftY: 0, scaleX: 1, scaleY: 1 };

const RIVALS = 3;
const RIVAL_REACH = 0.12;
const MOST_MOVES = 4;
const patch = new Float32Array(PATCH_WIDTH * PATCH_HEIGHT);

/** Fills `patch` with the cell's ink, straightened. */
function samplePatch({ pixels, width, height }, { x, y, across, down }, pose) {
  for (let row = 0, at = 0; row < PATCH_HEIGHT; row++) {
    const v = ((row + 0.5 - PATCH_HEIGHT / 2) / PATCH_WIDTH) * pose.scaleY + pose.shiftY;
    for (let column = 0; column < PATCH_WIDTH; column++) {
      const u = ((column + 0.5) / PATCH_WIDTH - 0.5) * pose.scaleX + pose.shiftX;
      const px = Math.max(0, Math.min(width - 2, x + u * across.x + v * down.x));
      const py = Math.max(0, Math.min(height - 2, y + u * across.y + v * down.y));
      const left = px | 0;
      const top = py | 0;
      const i = top * width + left;
      const above = pixels[i] + (pixels[i + 1] - pixels[i]) * (px - left);
      const below = pixels[i + width] + (pixels[i + width + 1] - pixels[i + width]) * (px - left);
      patch[at++] = 255 - above - (below - above) * (py - top);
    }
  }
  normalise(patch);
}

function correlate(template) {
  let sum = 0;
  for (let i = 0; i < patch.length; i++) sum += patch[i] * template[i];
  return sum;
}

const bestFirst = (a, b) => b.score - a.score;

/** The allowed characters, best first, at one pose. */
export function rankCharacters(frame, cell, pose, templates) {
  samplePatch(frame, cell, pose);
  return [...cell.allowed]
    .map((char) => ({ char, score: correlate(templates.get(char)) }))
    .sort(bestFirst);
}

/** Moves along each of `axes` for as long as the score rises. */
export function climb(start, axes, step, scoreOf) {
  let best = { pose: start, score: scoreOf(start) };
  for (const axis of axes) {
    for (const change of [step, -step]) {
      const before = best;
      for (let moves = 0; moves < MOST_MOVES; moves++) {
        const pose = { ...best.pose, [axis]: best.pose[axis] + change };
        const score = scoreOf(pose);
        if (score <= best.score) break;
        best = { pose, score };
      }
      if (best !== before) break;
    }
  }
  return best;
}

/** The best character, its score, and its lead over the next. Close rivals each get their best fit. */
export function readCell(frame, cell, pose, templates) {
  const ranked = rankCharacters(frame, cell, pose, templates);
  const [best, second] = ranked
    .slice(0, RIVALS)
    .filter(({ score }) => score > ranked[0].score - RIVAL_REACH)
    .map(({ char }) => {
      const { score } = climb(pose, ['shiftX', 'shiftY'], 0.03, (moved) => {
        samplePatch(frame, cell, moved);
        return correlate(templates.get(char));
      });
      return { char, score };
    })
    .sort(bestFirst);
  return { ...best, lead: best.score - (second ?? ranked[1]).score };
}
