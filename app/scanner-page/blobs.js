// Finds the patches of ink in a grey frame that are about the size of a character.

const TILE = 8;
const TILES_AROUND = 2;
const SMALLEST_HEIGHT = 6;

/** The mean brightness around each tile, so that a shadow does not count as ink. */
function localMeans({ pixels, width, height }) {
  const columns = Math.ceil(width / TILE);
  const rows = Math.ceil(height / TILE);
  const sums = new Uint32Array(columns * rows);
  const counts = new Uint32Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    const rowStart = Math.floor(y / TILE) * columns;
    for (let x = 0; x < width; x += 2) {
      const tile = rowStart + Math.floor(x / TILE);
      sums[tile] += pixels[y * width + x];
      counts[tile]++;
    }
  }
  const means = new Float32Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const lastRow = Math.min(rows - 1, row + TILES_AROUND);
      const lastColumn = Math.min(columns - 1, column + TILES_AROUND);
      let sum = 0;
      let count = 0;
      for (let r = Math.max(0, row - TILES_AROUND); r <= lastRow; r++) {
        for (let c = Math.max(0, column - TILES_AROUND); c <= lastColumn; c++) {
          sum += sums[r * columns + c];
          count += counts[r * columns + c];
        }
      }
      means[row * columns + column] = sum / count;
    }
  }
  return { means, columns };
}

function inkMask(frame, inkLevel) {
  const { pixels, width, height } = frame;
  const { means, columns } = localMeans(frame);
  const mask = new Uint8Array(width * height);
  // The border stays blank, so the flood fill needs no bounds checks.
  for (let y = 1; y < height - 1; y++) {
    const rowStart = Math.floor(y / TILE) * columns;
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      if (pixels[at] < means[rowStart + Math.floor(x / TILE)] * inkLevel) mask[at] = 1;
    }
  }
  return mask;
}

/** Erases the ink that touches `start` from the mask, and gives its bounding box. */
function takeBlob(mask, width, start) {
  const neighbours = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const pending = [start];
  const top = Math.floor(start / width);
  let [left, right, bottom] = [width, 0, top];
  mask[start] = 0;
  while (pending.length) {
    const at = pending.pop();
    left = Math.min(left, at % width);
    right = Math.max(right, at % width);
    bottom = Math.max(bottom, Math.floor(at / width));
    for (let i = 0; i < neighbours.length; i++) {
      const next = at + neighbours[i];
      if (mask[next]) {
        mask[next] = 0;
        pending.push(next);
      }
    }
  }
  return {
    left,
    right,
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left + 1,
    height: bottom - top + 1,
  };
}

/** Blobs from left to right. Ink is whatever is darker than `inkLevel` times its surroundings. */
export function findBlobs(frame, inkLevel) {
  const mask = inkMask(frame, inkLevel);
  const blobs = [];
  for (let at = mask.indexOf(1); at >= 0; at = mask.indexOf(1, at)) {
    const blob = takeBlob(mask, frame.width, at);
    if (blob.height >= SMALLEST_HEIGHT && blob.height < frame.width / 20) blobs.push(blob);
  }
  return blobs.sort((a, b) => a.left - b.left);
}
