import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { SUMMARY_PATH, type SummaryResponse } from '@/models/summaryRequest';

import type { ServerConfig } from './config';
import { createDailyQuota } from './dailyQuota';
import { HttpError } from './httpError';
import { createModelClient } from './modelClient';
import { parseSummaryRequest } from './parseSummaryRequest';
import { createProofVerifier } from './proofs/proofVerifier';

const MAX_BODY_BYTES = 256 * 1024;
const UPLOAD_TIMEOUT_MS = 30_000;

interface ServerDependencies {
  fetchFromGoogle: typeof fetch;
  logStream: { write: (line: string) => void };
}

export async function createServer(
  config: ServerConfig,
  { fetchFromGoogle, logStream }: ServerDependencies,
): Promise<FastifyInstance> {
  const verifyProof = createProofVerifier(config, fetchFromGoogle);
  const quota = createDailyQuota(config);
  const modelClient = createModelClient(config);

  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: {
      stream: logStream,
      // The default serializer also logs the client's IP address.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });

  server.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    // A library's message may quote the request, so only its code or name is reported.
    const message = error instanceof HttpError ? error.message : (error.code ?? error.name);
    const statusCode = error.statusCode ?? 500;
    request.log[statusCode >= 500 ? 'error' : 'info'](message);
    return reply.code(statusCode).send({ message });
  });

  // It runs before the body is read, and so before the costly verification.
  await server.register(rateLimit, {
    max: config.IP_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new HttpError(429, 'The IP address has reached its rate limit'),
  });

  server.get('/health', { logLevel: 'warn', config: { rateLimit: false } }, () => ({
    status: 'ok',
  }));

  server.post(SUMMARY_PATH, async (request): Promise<SummaryResponse> => {
    const { targetType, texts, providerName, proof } = parseSummaryRequest(request.body);
    // An installed build keeps naming the previous provider after the operator changes it.
    if (providerName !== config.SUMMARY_PROVIDER_NAME) {
      throw new HttpError(409, 'providerName differs from SUMMARY_PROVIDER_NAME');
    }
    const subscription = await verifyProof(proof);
    const text = await quota.runModelCall(subscription, () =>
      modelClient.generateText(targetType, texts),
    );
    return { text, generatedAt: Date.now() };
  });

  return server;
}
