import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { addDays } from 'date-fns';
import { KJUR } from 'jsrsasign';

import { PRO_PRODUCT_IDS } from '@/models/purchases';

// Apple's library requires these marker extensions, whose value is an ASN.1 null.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function issueCertificate(name, extensions, issuer = null) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, bytes: new X509Certificate(certificate.getPEM()).raw };
}

export function generateChain() {
  const root = issueCertificate('Test Root', [AUTHORITY_CONSTRAINT]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER],
    root,
  );
  return { root, intermediate, leaf: issueCertificate('Test Leaf', [LEAF_MARKER], intermediate) };
}

export const TRUSTED_CHAIN = generateChain();

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function signPayload(payload, { leaf, intermediate, root }) {
  const x5c = [leaf, intermediate, root].map(({ bytes }) => bytes.toString('base64'));
  const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
  const signature = sign('sha256', Buffer.from(content), {
    key: leaf.privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}

export function getTimestampInDays(dayCount) {
  return addDays(Date.now(), dayCount).getTime();
}

/** Proves an active subscription, unless `transaction` overrides its fields. */
export function buildAppStoreProof({
  transaction = {},
  renewal = null,
  chain = TRUSTED_CHAIN,
} = {}) {
  const commonFields = { originalTransactionId: '2000000001', environment: 'Production' };
  const transactionFields = {
    ...commonFields,
    bundleId: 'app.benchlight.journal',
    productId: PRO_PRODUCT_IDS.yearly,
    expiresDate: getTimestampInDays(30),
    ...transaction,
  };
  return {
    store: 'appStore',
    signedTransaction: signPayload(transactionFields, chain),
    ...(renewal && { signedRenewalInfo: signPayload({ ...commonFields, ...renewal }, chain) }),
  };
}
