export interface Point {
  x: number;
  y: number;
}

/** The points of one touch, in the pad's coordinates. */
export type Stroke = readonly Point[];

/** A shorter drawing is an accidental tap. */
const MIN_SIGNATURE_LENGTH = 24;
const CROP_PADDING = 8;

export function extendLastStroke(strokes: readonly Stroke[], point: Point): Stroke[] {
  return [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data that curves through the midpoints of the samples; a tap is a dot. */
export function buildStrokePath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const next = stroke[index + 1];
    const move = index === 0 ? `M${formatPoint(point)}` : '';
    // The offset gives a tap a length, without which it is not drawn.
    if (!next) return `${move}L${formatPoint({ x: point.x + 0.1, y: point.y })}`;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `${move}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}

function measureLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

export function hasSignature(strokes: readonly Stroke[]): boolean {
  return strokes.reduce((sum, stroke) => sum + measureLength(stroke), 0) >= MIN_SIGNATURE_LENGTH;
}

/**
 * Returns the SVG view box that crops `strokes` to the bottom left of an image of `size`, and the
 * factor by which it shrinks them. It never enlarges. `strokes` must contain a point.
 */
export function cropSignature(
  strokes: readonly Stroke[],
  size: { width: number; height: number },
): { viewBox: string; scale: number } {
  const xValues = strokes.flat().map((point) => point.x);
  const yValues = strokes.flat().map((point) => point.y);
  const left = Math.min(...xValues) - CROP_PADDING;
  const right = Math.max(...xValues) + CROP_PADDING;
  const top = Math.min(...yValues) - CROP_PADDING;
  const bottom = Math.max(...yValues) + CROP_PADDING;
  const scale = Math.min(1, size.width / (right - left), size.height / (bottom - top));
  const height = size.height / scale;
  return { viewBox: [left, bottom - height, size.width / scale, height].join(' '), scale };
}
