import { startClimb } from './support/climb';
import { expect, test } from './support/test';

test('the climb sheet changes its content when it is dragged past either end', async ({
  page,
  phone,
}) => {
  const expandButton = page.getByLabel('Show arrival times and route options');
  const collapseButton = page.getByLabel('Show the map');
  async function dragTo(locator, y) {
    await locator.hover();
    await page.mouse.down();
    await page.mouse.move(100, y, { steps: 20 });
    await page.mouse.up();
  }
  await phone.launch('/climb');
  await startClimb(phone);

  await dragTo(page.getByText('Elapsed'), 1);
  await expect(collapseButton).toBeVisible();

  await dragTo(page.getByText(/^Follow the route of a plan/), page.viewportSize().height - 1);
  await expect(expandButton).toBeVisible();
});
