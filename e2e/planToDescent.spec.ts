import { finishClimb, startClimb } from './support/climb';
import { pressMap } from './support/map';
import { fileNewPlan } from './support/plans';
import { expect, test } from './support/test';

const pressButton = (scope, name) => scope.getByRole('button', { name }).last().click();

test('a plan drawn on the map is filed offline, climbed and descended', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch('/plans');
  const { user } = await phone.signInAsNewUser();
  await pressButton(page, 'New plan');
  await page.getByLabel('Title').fill('Morning walk');
  await pressButton(page, /^Start, /);
  await phone.chooseDateTime(await phone.getTime());

  await pressButton(page, 'Add a route');
  await pressMap(page, 0.3, 0.6, { isLong: true });
  await pressMap(page, 0.4, 0.5, { isLong: true });
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Route 2 points/ })).toBeVisible();
  const planId = new URL(page.url()).pathname.split('/').at(-1);
  const readFiling = () => server.request('GET', `/dev/notice/filings/${planId}`);

  await pressButton(page, 'File notification');
  await pressButton(page, /No notification account linked/);
  await page.getByLabel('E-mail address').fill(user.email);
  await page.getByLabel('Password').fill('password');
  await pressButton(page, 'Link account');
  await expect(page.getByRole('heading', { name: 'Morning walk' })).toBeVisible();

  await phone.setAirplaneMode(true);
  await pressButton(page, 'File notification');
  await pressButton(page, /No members/);
  await page.getByLabel('Name').fill('Test Climber');
  await page.getByLabel('Age', { exact: true }).fill('３４');
  await page.getByLabel('Emergency contact').fill('０９０ー００００ー０００１');
  await pressButton(page, 'Save');
  await pressButton(page, 'File notification');
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await expect(readFiling()).rejects.toThrow('404');

  await phone.setAirplaneMode(false);
  await expect(page.getByText(/^Reference DEMO-/)).toBeVisible();
  expect((await readFiling()).filing).toMatchObject({
    title: 'Morning walk',
    members: [{ name: 'Test Climber', age: 34, emergencyContact: '090-0000-0001' }],
  });

  await pressButton(page, 'Start climb');
  await expect(page.getByText('Notification: Filed')).toBeVisible();
  await startClimb(phone);
  await phone.walk(5);
  await finishClimb(phone);

  await expect.poll(async () => (await readFiling()).state).toBe('descended');
  await phone.launch('/plans');
  await expect(page.getByRole('button', { name: /Morning walk.*Descended/ })).toBeVisible();
});

test('a second phone restores the plan and finishes the climb of a dead one', async ({
  page,
  phone,
  addPhone,
  server,
}) => {
  const deadPhone = await addPhone();
  await deadPhone.launch('/plans');
  const { user } = await deadPhone.signInAsNewUser();
  const planId = await fileNewPlan(deadPhone.page);
  await deadPhone.page.evaluate(async (id) => {
    const plan = await window.runtime.plans.getPlan(id);
    await window.runtime.climb.startClimb({ plan, plannedDescentAt: plan.plannedDescentAt });
    await window.runtime.uploads.flushAll();
  }, planId);
  await deadPhone.page.close();

  await phone.launch('/plans');
  await phone.signIn({ email: user.email });
  await expect(page.getByRole('button', { name: /Summit day.*Filed/ })).toBeVisible();
  await pressButton(page, 'Finish that climb');
  await pressButton(page.getByRole('dialog'), 'Finish climb');

  await expect(page.getByRole('button', { name: /Summit day.*Descended/ })).toBeVisible();
  await expect(page.getByText('A climb is still open on another phone')).toBeHidden();
  expect((await server.request('GET', `/dev/notice/filings/${planId}`)).state).toBe('descended');
});
