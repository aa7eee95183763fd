import { createScale, downsamplePoints, listAxisTicks } from '@/components/graphs/graphGeometry';

test.each([
  [-2, 2, [-2, -1, 0, 1, 2]],
  [-3.5, 5, [-4, -2, 0, 2, 4, 6]],
  [0.6, 1, [0.6, 0.7, 0.8, 0.9, 1]],
  [0, 83.35, [0, 20, 40, 60, 80, 100]],
])('the axis from %d to %d has the ticks %j', (min, max, expected) => {
  expect(listAxisTicks({ min, max })).toEqual(expected);
});

test('a scale centres an extent of one value', () => {
  expect(createScale({ min: 3, max: 3 }, 40, 240)(3)).toBe(140);
});

describe('downsamplePoints', () => {
  const points = Array.from({ length: 20_000 }, (_, index) => ({
    x: index,
    y: index === 12_345 ? 40 : Math.sin(index),
  }));
  const actual = downsamplePoints(points, 100);

  test('keeps at most two points per bucket, and the ends', () => {
    expect(actual.length).toBeLessThanOrEqual(202);
  });

  test('keeps the ends and a spike', () => {
    expect(actual).toEqual(expect.arrayContaining([points[0], points[12_345], points[19_999]]));
  });
});
