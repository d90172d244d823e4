import { interpolateNumber } from './geometry';
import { getElement } from './getElement';

/** A location `fraction` of the way from element `index` to the next element. */
export interface SeriesLocation {
  index: number;
  fraction: number;
}

/** Finds `value`, clamped to their range, in non-decreasing `values` by binary search. */
export function locateInSeries(values: readonly number[], value: number): SeriesLocation {
  let low = 0;
  let high = values.length - 1;
  if (value >= getElement(values, high)) return { index: high, fraction: 0 };
  if (value <= getElement(values, low)) return { index: low, fraction: 0 };
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (getElement(values, middle) <= value) low = middle;
    else high = middle;
  }
  const lowValue = getElement(values, low);
  return { index: low, fraction: (value - lowValue) / (getElement(values, high) - lowValue) };
}

/** Returns the piecewise linear function through (`inputs[i]`, `outputs[i]`) at `input`. */
export function interpolateSeries(
  inputs: readonly number[],
  outputs: readonly number[],
  input: number,
): number {
  const { index, fraction } = locateInSeries(inputs, input);
  const output = getElement(outputs, index);
  return interpolateNumber(output, outputs[index + 1] ?? output, fraction);
}
