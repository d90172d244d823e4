import type { Page } from '@playwright/test';

/** Saves a box without the picker, and resolves when the download has ended. */
export function saveBox(page: Page, bbox, zoomRange): Promise<void> {
  return page.evaluate(
    async (area) => {
      await window.runtime.mapAreas.downloadBox(area.bbox, area.zoomRange);
      await window.runtime.mapAreas.waitUntilIdle();
    },
    { bbox, zoomRange },
  );
}

export function getVisibleMap(page: Page) {
  return page.getByTestId('map-view').filter({ visible: true }).last();
}

/** Presses the map at fractions of its width and height. */
export async function pressMap(page: Page, x: number, y: number, { isLong = false } = {}) {
  const box = await getVisibleMap(page).boundingBox();
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height, {
    button: isLong ? 'right' : 'left',
  });
}
