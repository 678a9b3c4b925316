import { buildStrokePath, cropSignature, hasSignature } from './signature';

function buildStroke(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

test('buildStrokePath curves through the midpoints of the samples', () => {
  expect(buildStrokePath(buildStroke([0, 0], [10, 20], [30, 0]))).toBe(
    'M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 20.0 10.0L30.1 0.0',
  );
});

test('buildStrokePath draws a tap as a dot', () => {
  expect(buildStrokePath(buildStroke([5, 5]))).toBe('M5.0 5.0L5.1 5.0');
});

test.each([
  ['an empty pad', [], false],
  ['two taps', [buildStroke([5, 5]), buildStroke([200, 90], [201, 90])], false],
  ['a line', [buildStroke([5, 5], [60, 40])], true],
])('hasSignature for %s', (_name, strokes, expected) => {
  expect(hasSignature(strokes)).toBe(expected);
});

test('cropSignature keeps a small signature at its size', () => {
  const crop = cropSignature([buildStroke([108, 200], [150, 242])], { width: 300, height: 100 });
  expect(crop).toEqual({ viewBox: '100 150 300 100', scale: 1 });
});

test('cropSignature shrinks a tall signature until all of it fits', () => {
  const crop = cropSignature([buildStroke([8, 8], [100, 192])], { width: 300, height: 100 });
  expect(crop).toEqual({ viewBox: '0 0 600 200', scale: 0.5 });
});
