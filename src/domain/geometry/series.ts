/** A piecewise linear function. `inputs` never decrease; a repeated input is a discontinuity. */
export interface Series {
  readonly inputs: readonly number[];
  readonly outputs: readonly number[];
}

/** Returns the last index whose value is at most `value`, or 0 if there is none. */
export function findFloorIndex(
  sortedValues: readonly number[],
  value: number,
): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = sortedValues.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (sortedValues[middleIndex] <= value) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Evaluates `series` at `input`, clamped to its first and last outputs. */
export function evaluateSeries(series: Series, input: number): number {
  'worklet';
  const {inputs, outputs} = series;
  const index = findFloorIndex(inputs, input);
  if (index === inputs.length - 1 || input <= inputs[index]) {
    return outputs[index];
  }
  const ratio = (input - inputs[index]) / (inputs[index + 1] - inputs[index]);
  return outputs[index] + (outputs[index + 1] - outputs[index]) * ratio;
}

/** Swaps inputs and outputs. The outputs of `series` must never decrease. */
export function invertSeries(series: Series): Series {
  return {inputs: series.outputs, outputs: series.inputs};
}
