/**
 * Splits two spellings into `{ text, changed }` runs around what they share at each end, so that a
 * single wrong character stands out.
 */
export function markDifference(before, after) {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  while (head < shortest && before[head] === after[head]) head += 1;
  let tail = 0;
  while (
    tail < shortest - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  )
    tail += 1;
  const runs = (text) =>
    [
      { text: text.slice(0, head), changed: false },
      { text: text.slice(head, text.length - tail), changed: true },
      { text: text.slice(text.length - tail), changed: false },
    ].filter((run) => run.text);
  return { before: runs(before), after: runs(after) };
}
