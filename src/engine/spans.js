// A span is `{ start, end, blocked, reason }`. It includes its start and excludes its end.
// A layer is a sorted list of spans that do not overlap.

export const byStart = (first, second) => first.start - second.start;

export const resized = ({ blocked, reason }, start, end) => ({ start, end, blocked, reason });

export const isOpen = ({ blocked }) => !blocked;

export const hasLength = ({ start, end }) => start < end;

export const overlaps = (first, second) => first.start < second.end && second.start < first.end;

export const spanAt = (spans, point) => spans.find(({ start, end }) => start <= point && point < end);

/** Joins spans that touch or overlap into sorted `{ start, end }` runs. */
export function runsOf(spans) {
  const runs = [];
  let run;
  for (const { start, end } of [...spans].sort(byStart)) {
    if (run && start <= run.end) {
      if (end > run.end) run.end = end;
    } else {
      run = { start, end };
      runs.push(run);
    }
  }
  return runs;
}

/** Makes a layer of spans that may overlap: the one that starts first keeps the overlap. */
export function layerOf(spans) {
  const layer = [];
  let covered = -Infinity;
  for (const span of [...spans].sort(byStart)) {
    if (span.end <= covered) continue;
    layer.push(resized(span, Math.max(span.start, covered), span.end));
    covered = span.end;
  }
  return layer;
}

/** One layer of two: `bottom` shows wherever `top` has a gap. */
export function overlay(top, bottom) {
  if (top.length === 0) return bottom;
  const layer = [];
  let next = 0;
  let covered = -Infinity;
  for (const span of bottom) {
    for (; next < top.length && top[next].start < span.end; next += 1) {
      const start = Math.max(span.start, covered);
      if (start < top[next].start) layer.push(resized(span, start, top[next].start));
      layer.push(top[next]);
      covered = top[next].end;
    }
    if (covered <= span.start) layer.push(span);
    else if (covered < span.end) layer.push(resized(span, covered, span.end));
  }
  return layer.concat(top.slice(next));
}

export function clip(layer, from, to) {
  const clipped = [];
  for (const span of layer) {
    if (span.start >= to) break;
    if (span.end > from) clipped.push(resized(span, Math.max(span.start, from), Math.min(span.end, to)));
  }
  return clipped;
}
