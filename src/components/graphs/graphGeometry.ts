export interface GraphPoint {
  readonly x: number;
  readonly y: number;
}

export interface Extent {
  readonly min: number;
  readonly max: number;
}

const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];

export function getExtent(values: readonly number[]): Extent {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(12));
}

/** Evenly spaced round values that enclose the extent. `max` must exceed `min`. */
export function listAxisTicks({ min, max }: Extent): number[] {
  const minStep = removeFloatNoise((max - min) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(removeFloatNoise(min / step));
  const lastIndex = Math.ceil(removeFloatNoise(max / step));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    removeFloatNoise((firstIndex + index) * step),
  );
}

/** Maps the extent linearly onto [start, end]. An extent of one value maps to the middle. */
export function createScale(
  { min, max }: Extent,
  start: number,
  end: number,
): (value: number) => number {
  return (value) => start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
}

/** Keeps both ends, and the lowest and highest point of each of `bucketCount` runs of points. */
export function downsamplePoints(
  points: readonly GraphPoint[],
  bucketCount: number,
): readonly GraphPoint[] {
  const bucketSize = Math.ceil(points.length / bucketCount);
  if (bucketSize <= 2) return points;
  const keptIndexes = new Set([0, points.length - 1]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const values = points.slice(startIndex, startIndex + bucketSize).map((point) => point.y);
    const { min, max } = getExtent(values);
    keptIndexes.add(startIndex + values.indexOf(min)).add(startIndex + values.indexOf(max));
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
