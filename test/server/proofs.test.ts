import { PRO_PRODUCT_IDS } from '@/models/purchases';

import {
  buildAppStoreProof,
  generateChain,
  getTimestampInDays,
  TRUSTED_CHAIN,
} from './support/appStoreProofs';
import { GOOGLE_ACCESS_TOKEN, startTestServer } from './support/startTestServer';

describe('App Store', () => {
  const untrustedChain = generateChain();
  const mismatchedLeaf = { ...TRUSTED_CHAIN.leaf, privateKey: untrustedChain.leaf.privateKey };
  const expiredTransaction = { expiresDate: getTimestampInDays(-1) };
  const gracePeriod = { gracePeriodExpiresDate: getTimestampInDays(5) };

  test.each([
    ['an active subscription', 200, {}],
    ['a sandbox subscription', 200, { transaction: { environment: 'Sandbox' } }],
    ['a grace period', 200, { transaction: expiredTransaction, renewal: gracePeriod }],
    ['an untrusted root certificate', 401, { chain: untrustedChain }],
    ['a signature by another key', 401, { chain: { ...TRUSTED_CHAIN, leaf: mismatchedLeaf } }],
    ['another app', 401, { transaction: { bundleId: 'com.example.other' } }],
    ['the Xcode environment', 401, { transaction: { environment: 'Xcode' } }],
    ['the local testing environment', 401, { transaction: { environment: 'LocalTesting' } }],
    ['another product', 403, { transaction: { productId: 'other_product' } }],
    ['a refund', 403, { transaction: { revocationDate: getTimestampInDays(-1) } }],
    ['an expiry without a grace period', 403, { transaction: expiredTransaction, renewal: {} }],
    [
      'the grace period of another subscription',
      403,
      { transaction: expiredTransaction, renewal: { ...gracePeriod, originalTransactionId: '9' } },
    ],
  ])('answers %s with status %i', async (_name, expectedStatus, options) => {
    const { postRequest } = await startTestServer();

    expect(await postRequest({ proof: buildAppStoreProof(options) })).toBe(expectedStatus);
  });

  test('applies the test quota to a sandbox subscription', async () => {
    const { postRequest } = await startTestServer({
      variables: { TEST_SUBSCRIPTION_LIMIT_PER_DAY: '1' },
    });
    const proof = buildAppStoreProof({ transaction: { environment: 'Sandbox' } });
    await postRequest({ proof });

    expect(await postRequest({ proof })).toBe(429);
  });
});

describe('Google Play', () => {
  const proof = { store: 'playStore', purchaseToken: 'purchase/token' };

  function buildPurchase({
    state = 'ACTIVE',
    productId = PRO_PRODUCT_IDS.monthly,
    dayCount = 30,
    ...fields
  } = {}) {
    const expiryTime = new Date(getTimestampInDays(dayCount)).toISOString();
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    return { body: { subscriptionState, lineItems: [{ productId, expiryTime }], ...fields } };
  }

  test.each([
    ['an active subscription', 200, buildPurchase()],
    ['a grace period', 200, buildPurchase({ state: 'IN_GRACE_PERIOD' })],
    ['a cancellation before its expiry', 200, buildPurchase({ state: 'CANCELED' })],
    ['a cancellation after its expiry', 403, buildPurchase({ state: 'CANCELED', dayCount: -1 })],
    ['an account hold', 403, buildPurchase({ state: 'ON_HOLD' })],
    ['another product', 403, buildPurchase({ productId: 'other_product' })],
    ['an unknown token', 401, { status: 400 }],
    ['a service account without permission', 502, { status: 403 }],
    ['an outage', 502, { status: 503 }],
  ])('answers %s with status %i', async (_name, expectedStatus, playResponse) => {
    const { postRequest } = await startTestServer({ playResponse });

    expect(await postRequest({ proof })).toBe(expectedStatus);
  });

  test('looks up the encoded token as the service account', async () => {
    const { postRequest, google } = await startTestServer({ playResponse: buildPurchase() });

    await postRequest({ proof });

    expect(google.requests.at(-1)).toMatchObject({
      url: '/androidpublisher/v3/applications/app.benchlight.journal/purchases/subscriptionsv2/tokens/purchase%2Ftoken',
      headers: { authorization: `Bearer ${GOOGLE_ACCESS_TOKEN}` },
    });
  });

  test('applies the test quota to a test purchase', async () => {
    const { postRequest } = await startTestServer({
      variables: { TEST_SUBSCRIPTION_LIMIT_PER_DAY: '1' },
      playResponse: buildPurchase({ testPurchase: {} }),
    });
    await postRequest({ proof });

    expect(await postRequest({ proof })).toBe(429);
  });

  test('refuses every token when no service account is configured', async () => {
    const { postRequest } = await startTestServer({
      variables: { PLAY_SERVICE_ACCOUNT: undefined },
      playResponse: buildPurchase(),
    });

    expect(await postRequest({ proof })).toBe(401);
  });
});
