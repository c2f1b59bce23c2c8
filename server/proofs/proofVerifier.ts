import type { StoreProof } from '@/models/purchases';
import type { ServerConfig } from '@/server/config';
import { HttpError } from '@/server/httpError';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { Subscription } from './subscription';

/** The verifier rejects with status 401 for a proof that is not genuine, and 403 for an inactive one. */
export function createProofVerifier(
  config: ServerConfig,
  fetchFromGoogle: typeof fetch,
): (proof: StoreProof) => Promise<Subscription> {
  const { APP_STORE_ROOT_CERTIFICATES: certificates, PLAY_SERVICE_ACCOUNT: account } = config;
  const verifyTransaction = certificates && createAppStoreVerifier(config, certificates);
  const verifyToken =
    account && createPlayStoreVerifier(config.APPLICATION_ID, account, fetchFromGoogle);

  return async (proof) => {
    if (proof.store === 'appStore' && verifyTransaction) return verifyTransaction(proof);
    if (proof.store === 'playStore' && verifyToken) return verifyToken(proof.purchaseToken);
    throw new HttpError(401, `The server is not configured for store ${proof.store}`);
  };
}
