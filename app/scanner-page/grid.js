// Chains blobs into rows of print, and fits the zone's two rows of 44 cells over them.

const CELLS = 44;
const FEWEST_BLOBS = 24; // Blur joins some characters and glare hides others.
const MOST_STRAYS = 4; // Marks in line with a row, such as the edge of the page.
const NEARBY = 6;

const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function rightNeighbour(blobs, from) {
  const blob = blobs[from];
  const reach = blob.right + 2.5 * blob.height;
  for (let i = from + 1; i < blobs.length && blobs[i].left < reach; i++) {
    const { x, y, height } = blobs[i];
    const [shorter, taller] = [Math.min(height, blob.height), Math.max(height, blob.height)];
    if (x > blob.right && shorter > 0.6 * taller && Math.abs(y - blob.y) < 0.5 * taller) return i;
  }
  return -1;
}

function chainRows(blobs) {
  const next = blobs.map((_, i) => rightNeighbour(blobs, i));
  const lengths = new Array(blobs.length);
  for (let i = blobs.length - 1; i >= 0; i--) lengths[i] = next[i] < 0 ? 1 : lengths[next[i]] + 1;

  const starts = [...blobs.keys()].filter((i) => lengths[i] >= FEWEST_BLOBS);
  const taken = new Set();
  return starts
    .sort((a, b) => lengths[b] - lengths[a])
    .map((start) => {
      const row = [];
      for (let i = start; i >= 0 && !taken.has(i); i = next[i]) {
        taken.add(i);
        row.push(blobs[i]);
      }
      return row;
    })
    .filter((row) => row.length >= FEWEST_BLOBS);
}

const gapsOf = (points) => points.slice(1).map((point, i) => point.x - points[i].x);

/** One point a character: a blob of several that touch is split evenly. */
function characterCentres(row) {
  const pitch = median(gapsOf(row));
  return row.flatMap(({ x, y, width }) => {
    const count = Math.max(1, Math.round(width / pitch + 0.15));
    return Array.from({ length: count }, (_, i) => ({
      x: x + (i - (count - 1) / 2) * pitch,
      y,
    }));
  });
}

/** Numbers the points by cell. The pitch is measured nearby, since perspective changes it. */
function numberCells(points) {
  const gaps = gapsOf(points);
  const numbered = [{ ...points[0], cell: 0 }];
  points.slice(1).forEach((point, i) => {
    const last = numbered[numbered.length - 1];
    const steps = (point.x - last.x) / median(gaps.slice(Math.max(0, i - NEARBY), i + NEARBY));
    const onGrid = steps > 0.5 && Math.abs(steps - Math.round(steps)) < 0.35;
    if (onGrid || numbered.length === 1) {
      numbered.push({ ...point, cell: last.cell + Math.round(steps) });
    }
  });
  return numbered;
}

/** Fits a line through the points near a cell, which follows a page that bends. */
function fitCell(points, cell) {
  const near = [...points]
    .sort((a, b) => Math.abs(a.cell - cell) - Math.abs(b.cell - cell))
    .slice(0, 2 * NEARBY + 1);
  const mean = (value) => near.reduce((sum, point) => sum + value(point), 0) / near.length;
  const middle = mean((point) => point.cell);
  const spread = mean((point) => (point.cell - middle) ** 2);
  const [x, y] = ['x', 'y'].map((axis) => {
    const step = mean((point) => (point.cell - middle) * point[axis]) / spread;
    return { step, at: mean((point) => point[axis]) + step * (cell - middle) };
  });
  return { x: x.at, y: y.at, across: { x: x.step, y: y.step } };
}

/** Every run of 44 cells that the row could hold. */
function placeCells(row) {
  const points = numberCells(characterCentres(row));
  const count = points[points.length - 1].cell + 1;
  if (count < CELLS || count > CELLS + MOST_STRAYS) return [];
  const cells = Array.from({ length: count }, (_, cell) => fitCell(points, cell));
  return Array.from({ length: count - CELLS + 1 }, (_, first) => cells.slice(first, first + CELLS));
}

function liesUnder(upper, lower) {
  return [0, CELLS - 1].every((i) => {
    const { x, y, across } = upper[i];
    const [dx, dy] = [lower[i].x - x, lower[i].y - y];
    const pitchSquared = across.x ** 2 + across.y ** 2;
    const along = (dx * across.x + dy * across.y) / pitchSquared;
    const below = (dy * across.x - dx * across.y) / pitchSquared;
    return Math.abs(along) < 0.7 && below > 1.2 && below < 3.5;
  });
}

/** Gives each cell a `down` vector one pitch long. The other row shows the slant. */
function withSlant(upper, lower) {
  const gap = median(upper.map((cell, i) => distance(cell, lower[i])));
  const scale = median(upper.map(({ across }) => Math.hypot(across.x, across.y))) / gap;
  const down = (i) => ({
    x: (lower[i].x - upper[i].x) * scale,
    y: (lower[i].y - upper[i].y) * scale,
  });
  return [upper, lower].map((row) => row.map((cell, i) => ({ ...cell, down: down(i) })));
}

/** The places where the zone may be: each is two rows of cells, `{ x, y, across, down }`. */
export function findGrids(blobs) {
  const rows = chainRows(blobs).flatMap(placeCells);
  return rows.flatMap((upper) =>
    rows.filter((lower) => liesUnder(upper, lower)).map((lower) => withSlant(upper, lower)),
  );
}
