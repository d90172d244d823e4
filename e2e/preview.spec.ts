import { expect, test } from './support/test';

test('airplane mode blocks every kind of request, also after a relaunch', async ({
  page,
  phone,
  server,
}) => {
  const requestHealth = () =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      `${server.url}/health`,
    );
  await phone.launch('/settings');

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  phone.serverRequests.length = 0;
  await phone.advanceTime(3_600_000);

  expect(await requestHealth()).toBe(false);
  expect(phone.serverRequests).toEqual([]);

  await phone.setAirplaneMode(false);

  expect(await requestHealth()).toBe(true);
  expect(await server.getTime()).toBeCloseTo(await phone.getTime(), -5);
});
