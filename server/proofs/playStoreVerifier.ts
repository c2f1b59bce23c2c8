import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { findPlan } from '@/models/purchases';
import type { ServerConfig } from '@/server/config';
import { HttpError } from '@/server/httpError';

import type { Subscription } from './subscription';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const API_TIMEOUT_MS = 10_000;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription stays paid for until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The fields of SubscriptionPurchaseV2 that decide the entitlement. */
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  testPurchase: z.object({}).optional(),
});

function verifyPurchase(purchaseToken: string, body: unknown): Subscription {
  const { subscriptionState, lineItems, testPurchase } = purchaseSchema.parse(body);
  const hasUnexpiredPlan = lineItems.some(
    ({ productId, expiryTime }) => findPlan(productId) && expiryTime && expiryTime > new Date(),
  );
  if (!hasUnexpiredPlan || !ENTITLED_STATES.includes(subscriptionState)) {
    throw new HttpError(403, 'The purchase has no active Pro subscription');
  }
  return { id: purchaseToken, isTest: testPurchase !== undefined };
}

export function createPlayStoreVerifier(
  packageName: string,
  serviceAccount: NonNullable<ServerConfig['PLAY_SERVICE_ACCOUNT']>,
  fetchFromGoogle: typeof fetch,
): (purchaseToken: string) => Promise<Subscription> {
  // Unlike GoogleAuth, JWT never looks for ambient credentials or a metadata server.
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: API_SCOPE,
    transporterOptions: { fetchImplementation: fetchFromGoogle, timeout: API_TIMEOUT_MS },
  });
  const tokensUrl = `${API_URL}/applications/${packageName}/purchases/subscriptionsv2/tokens`;

  return async (purchaseToken) => {
    const url = `${tokensUrl}/${encodeURIComponent(purchaseToken)}`;
    // The library's errors quote the URL, and with it the proof.
    const { status, data } = await client.request({ url, validateStatus: () => true }).catch(() => {
      throw new HttpError(502, 'Google is unreachable or rejected the service account');
    });
    if (INVALID_TOKEN_STATUSES.includes(status)) throw new HttpError(401, 'The proof is invalid');
    if (status !== 200) throw new HttpError(502, `Google Play responded with status ${status}`);
    return verifyPurchase(purchaseToken, data);
  };
}
