/** Returns the element that renderDocument filled, and the `data` that it was given. */
export function readPageData<Data>(): { root: HTMLElement; data: Data } {
  const root = document.getElementById('root');
  if (!root?.dataset.page) throw new Error('The element #root with data-page is missing');
  return { root, data: JSON.parse(root.dataset.page) };
}
