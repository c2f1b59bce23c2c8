import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SUMMARY_PATH } from '@/models/summaryRequest';
import { loadConfig } from '@/server/config';
import { createServer } from '@/server/createServer';

import { buildAppStoreProof, TRUSTED_CHAIN } from './appStoreProofs';
import { startStandIn } from './startStandIn';

export const PROVIDER_NAME = 'Test AI';
export const MODEL_TEXT = 'You sanded the base, then oiled it.';
export const NOTE_TEXTS = ['Sanded the base', 'First coat of oil'];
export const GOOGLE_ACCESS_TOKEN = 'test-access-token';

const directory = mkdtempSync(join(tmpdir(), 'benchlight-server-'));
const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name, contents) {
  writeFileSync(join(directory, name), contents);
  return join(directory, name);
}

const serviceAccount = {
  client_email: 'summaries@example.com',
  private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
};

export function buildVariables(modelBaseUrl) {
  return {
    SUMMARY_PROVIDER_NAME: PROVIDER_NAME,
    MODEL_BASE_URL: modelBaseUrl,
    MODEL_NAME: 'test-model',
    MODEL_API_KEY: 'test-api-key',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATES: writeTemporaryFile('root.cer', TRUSTED_CHAIN.root.bytes),
    APP_STORE_ONLINE_CHECKS: 'false',
    PLAY_SERVICE_ACCOUNT: writeTemporaryFile('account.json', JSON.stringify(serviceAccount)),
  };
}

export function buildCompletion(content, finishReason = 'stop') {
  return { body: { choices: [{ message: { content }, finish_reason: finishReason }] } };
}

/** Starts the real server until the test ends, with loopback stand-ins for the model and Google. */
export async function startTestServer({
  variables = {},
  modelResponse = buildCompletion(MODEL_TEXT),
  playResponse = { status: 404 },
} = {}) {
  const model = await startStandIn(() => modelResponse);
  const google = await startStandIn(({ url }) =>
    url === '/token'
      ? { body: { access_token: GOOGLE_ACCESS_TOKEN, expires_in: 3600 } }
      : playResponse,
  );
  runningServers.push(model, google);

  const logLines = [];
  const config = loadConfig({ ...buildVariables(`${model.url}/v1`), ...variables });
  const server = await createServer(config, {
    fetchFromGoogle: (url, options) => fetch(`${google.url}${new URL(url).pathname}`, options),
    logStream: { write: (line) => logLines.push(line) },
  });
  runningServers.push(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Returns the status of the response. */
  async function postBody(body, headers = {}) {
    const response = await fetch(`${url}${SUMMARY_PATH}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
    });
    await response.arrayBuffer();
    return response.status;
  }

  /** Posts a valid request with `fields` overridden. */
  function postRequest(fields = {}, headers = {}) {
    const request = {
      targetType: 'project',
      texts: NOTE_TEXTS,
      providerName: PROVIDER_NAME,
      proof: buildAppStoreProof(),
    };
    return postBody(JSON.stringify({ ...request, ...fields }), headers);
  }

  return { url, model, google, logLines, postBody, postRequest };
}
