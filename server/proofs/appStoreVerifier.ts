import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { findPlan, type StoreProof } from '@/models/purchases';
import type { ServerConfig } from '@/server/config';
import { HttpError } from '@/server/httpError';

import type { Subscription } from './subscription';

type AppStoreProof = Extract<StoreProof, { store: 'appStore' }>;

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

/** The library checks only the signature, the bundle id and the environment. */
async function verifySubscription(
  verifier: SignedDataVerifier,
  { signedTransaction, signedRenewalInfo }: AppStoreProof,
): Promise<Subscription> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransaction);
  const { originalTransactionId, productId = '', expiresDate = 0, revocationDate } = transaction;
  if (!originalTransactionId || !findPlan(productId)) {
    throw new HttpError(403, 'The productId of the transaction is not a Pro product');
  }
  if (revocationDate !== undefined) throw new HttpError(403, 'The transaction is revoked');

  let expiresAt = expiresDate;
  if (expiresAt <= Date.now() && signedRenewalInfo) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    if (renewal.originalTransactionId === originalTransactionId) {
      expiresAt = renewal.gracePeriodExpiresDate ?? expiresDate;
    }
  }
  if (expiresAt <= Date.now()) throw new HttpError(403, 'The subscription has expired');

  return { id: originalTransactionId, isTest: transaction.environment === Environment.SANDBOX };
}

export function createAppStoreVerifier(
  config: ServerConfig,
  rootCertificates: Buffer[],
): (proof: AppStoreProof) => Promise<Subscription> {
  // The environment is not configurable, because XCODE and LOCAL_TESTING accept unsigned input.
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(
      rootCertificates,
      config.APP_STORE_ONLINE_CHECKS,
      environment,
      config.APPLICATION_ID,
      config.APP_STORE_APP_ID,
    );
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function verifyInEitherEnvironment(proof: AppStoreProof): Promise<Subscription> {
    try {
      return await verifySubscription(productionVerifier, proof);
    } catch (error) {
      if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      return verifySubscription(sandboxVerifier, proof);
    }
  }

  return async (proof) => {
    try {
      return await verifyInEitherEnvironment(proof);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      throw hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
        ? new HttpError(502, 'The certificate revocation service is unreachable')
        : new HttpError(401, `The proof is invalid: ${VerificationStatus[error.status]}`);
    }
  };
}
