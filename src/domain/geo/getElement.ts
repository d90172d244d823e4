/** Returns `elements[index]`, where a negative `index` counts from the end. Throws if absent. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index < 0 ? elements.length + index : index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${elements.length}`);
  }
  return element;
}
