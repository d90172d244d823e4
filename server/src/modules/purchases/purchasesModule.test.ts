import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { startTestServer } from '../../../test/startTestServer';
import { createProviders } from '../../providers/providers';

const DAY_MS = 86_400_000;

const server = await setUpTestServer();

function buildReceipt(productId: string, daysAgo = 0, transactionId = randomUUID()) {
  const purchasedAtMs = server.clock.now().getTime() - daysAgo * DAY_MS;
  return { receipt: `fake-receipt:${productId}:${purchasedAtMs}:${transactionId}` };
}

it('removes ads, and nothing more, for an accepted receipt', async () => {
  const { http } = await createSignedInUser(server);

  await http.post('/purchases').send(buildReceipt('adRemoval')).expect(200);

  const { body } = await http.get('/account');
  expect(body).toMatchObject({ adsRemoved: true, weatherEntitled: false });
});

it('records the expiry of a forecast plan', async () => {
  const { http } = await createSignedInUser(server);

  const { body } = await http.post('/purchases').send(buildReceipt('forecastPlan')).expect(200);

  expect(body.weatherEntitled).toBe(true);
  expect(Date.parse(body.forecastPlanExpiresAt)).toBe(server.clock.now().getTime() + 30 * DAY_MS);
});

it('grants nothing for an expired plan', async () => {
  const { http } = await createSignedInUser(server);

  const { body } = await http.post('/purchases').send(buildReceipt('forecastPlan', 31));

  expect(body.weatherEntitled).toBe(false);
});

it('extends a plan on renewal, and does not shorten it for the older receipt', async () => {
  const { http } = await createSignedInUser(server);
  const transactionId = randomUUID();
  const original = buildReceipt('forecastPlan', 31, transactionId);

  await http.post('/purchases').send(original);
  await http.post('/purchases').send(buildReceipt('forecastPlan', 1, transactionId));
  const { body } = await http.post('/purchases').send(original).expect(200);

  expect(body.weatherEntitled).toBe(true);
});

it('keeps both of two purchases that arrive at once', async () => {
  const { http } = await createSignedInUser(server);
  const receipts = [buildReceipt('adRemoval'), buildReceipt('forecastPlan')];

  await Promise.all(receipts.map((receipt) => http.post('/purchases').send(receipt).expect(200)));

  const { body } = await http.get('/entitlements');
  expect(body).toMatchObject({ adsRemoved: true, weatherEntitled: true });
});

it('lets one receipt serve one account', async () => {
  const [owner, otherUser] = [await createSignedInUser(server), await createSignedInUser(server)];
  const receipt = buildReceipt('adRemoval');
  await owner.http.post('/purchases').send(receipt).expect(200);

  const response = await otherUser.http.post('/purchases').send(receipt).expect(409);

  expect(response.body.code).toBe('receipt_already_used');
  expect((await otherUser.http.get('/account')).body.adsRemoved).toBe(false);
});

it('refuses a receipt that the verifier does not accept', async () => {
  const { http } = await createSignedInUser(server);

  const response = await http.post('/purchases').send({ receipt: 'adRemoval' }).expect(422);

  expect(response.body.code).toBe('receipt_refused');
});

it('grants nothing for a fake receipt with the production providers', async () => {
  const production = await startTestServer(server.context.config.databaseUrl, {
    providers: createProviders(server.environment, server.context),
  });
  onTestFinished(() => production.stop());
  const { http } = await createSignedInUser(production);

  for (const productId of ['adRemoval', 'forecastPlan']) {
    const response = await http.post('/purchases').send(buildReceipt(productId)).expect(503);
    expect(response.body.code).toBe('receipts_not_configured');
  }

  expect((await http.get('/entitlements')).body).toMatchObject({
    adsRemoved: false,
    weatherEntitled: false,
    purchasableProductIds: [],
  });
});
