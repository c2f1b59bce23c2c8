import { omit } from 'es-toolkit';

import { loadConfig } from '@/server/config';
import { createDailyQuota } from '@/server/dailyQuota';

import {
  buildCompletion,
  buildVariables,
  MODEL_TEXT,
  startTestServer,
} from './support/startTestServer';

describe('routes', () => {
  test('reports its health without a rate limit', async () => {
    const { url } = await startTestServer({ variables: { IP_LIMIT_PER_MINUTE: '1' } });
    await fetch(`${url}/health`, { method: 'HEAD' });

    const response = await fetch(`${url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  test('answers invalid JSON with status 400', async () => {
    const { postBody } = await startTestServer();

    expect(await postBody('{"texts": [')).toBe(400);
  });

  test.each([
    ['an error', { status: 500 }],
    ['a rate limit', { status: 429 }],
    ['a refusal', buildCompletion(null)],
    ['blank text', buildCompletion(' ')],
    ['filtered text', buildCompletion('You sanded', 'content_filter')],
  ])('answers %s from the model with status 502', async (_name, modelResponse) => {
    const { postRequest } = await startTestServer({ modelResponse });

    expect(await postRequest()).toBe(502);
  });

  test('answers a model timeout with status 504', async () => {
    const { postRequest } = await startTestServer({
      variables: { MODEL_TIMEOUT_MS: '200' },
      modelResponse: null,
    });

    expect(await postRequest()).toBe(504);
  });

  test.each([
    ['ignores X-Forwarded-For by default', undefined, 429],
    ['limits by X-Forwarded-For behind a trusted proxy', '127.0.0.1', 200],
  ])('%s', async (_name, trustedProxies, expectedStatus) => {
    const { postRequest } = await startTestServer({
      variables: { IP_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: trustedProxies },
    });
    await postRequest({}, { 'X-Forwarded-For': '192.0.2.1' });

    expect(await postRequest({}, { 'X-Forwarded-For': '192.0.2.2' })).toBe(expectedStatus);
  });
});

describe('logs', () => {
  const secret = 'private';

  test.each([
    ['a summarized note', { texts: [secret] }, buildCompletion(secret)],
    ['a note that a model error quotes', { texts: [secret] }, { status: 400, body: { secret } }],
    ['a malformed field', { targetType: secret }, undefined],
    ['an App Store proof', { proof: { store: 'appStore', signedTransaction: secret } }, undefined],
    ['a Google Play proof', { proof: { store: 'playStore', purchaseToken: secret } }, undefined],
  ])('omit %s', async (_name, fields, modelResponse) => {
    const { postRequest, logLines } = await startTestServer({ modelResponse });

    await postRequest(fields);

    expect(logLines.join('')).toContain('request completed');
    expect(logLines.join('')).not.toContain(secret);
  });

  test('omit a body that is not JSON', async () => {
    const { postBody, logLines } = await startTestServer();

    await postBody(secret);

    expect(logLines.join('')).not.toContain(secret);
  });
});

const VALID_VARIABLES = buildVariables('https://model.example/v1');

describe('configuration', () => {
  test.each([
    ['MODEL_BASE_URL', undefined],
    ['MODEL_BASE_URL', 'model.example'],
    ['MODEL_BASE_URL', 'http://model.example/v1'],
    ['MODEL_API_KEY', ''],
    ['SUMMARY_PROVIDER_NAME', undefined],
    ['APP_STORE_APP_ID', undefined],
    ['APP_STORE_ROOT_CERTIFICATES', 'missing.cer'],
    ['PLAY_SERVICE_ACCOUNT', 'package.json'],
    ['GLOBAL_LIMIT_PER_DAY', 'many'],
  ])('names %s when its value is %p', (name, value) => {
    expect(() => loadConfig({ ...VALID_VARIABLES, [name]: value })).toThrow(name);
  });

  test('requires at least one store', () => {
    const variables = omit(VALID_VARIABLES, [
      'APP_STORE_APP_ID',
      'APP_STORE_ROOT_CERTIFICATES',
      'PLAY_SERVICE_ACCOUNT',
    ]);

    expect(() => loadConfig(variables)).toThrow('or both');
  });
});

describe('daily quota', () => {
  const subscription = { id: 'first', isTest: false };
  const otherSubscription = { id: 'second', isTest: false };
  const returnText = () => Promise.resolve(MODEL_TEXT);

  function createQuota(variables = {}) {
    return createDailyQuota(
      loadConfig({ ...VALID_VARIABLES, SUBSCRIPTION_LIMIT_PER_DAY: '1', ...variables }),
    );
  }

  async function runFailingCall(quota) {
    const call = quota.runModelCall(subscription, () => Promise.reject(new Error('Model outage')));
    await expect(call).rejects.toThrow('Model outage');
  }

  afterEach(() => jest.useRealTimers());

  test('leaves the global quota to others when one subscription is refused', async () => {
    const quota = createQuota({ GLOBAL_LIMIT_PER_DAY: '2' });
    await quota.runModelCall(subscription, returnText);

    await expect(quota.runModelCall(subscription, returnText)).rejects.toThrow('daily limit of 1');

    expect(await quota.runModelCall(otherSubscription, returnText)).toBe(MODEL_TEXT);
  });

  test('counts a call that is still in progress', async () => {
    const quota = createQuota();

    void quota.runModelCall(subscription, returnText);

    await expect(quota.runModelCall(subscription, returnText)).rejects.toThrow('daily limit of 1');
  });

  test('does not count a failed call as a summary', async () => {
    const quota = createQuota();

    await runFailingCall(quota);

    expect(await quota.runModelCall(subscription, returnText)).toBe(MODEL_TEXT);
  });

  test('counts a failed call against the global limit', async () => {
    const quota = createQuota({ GLOBAL_LIMIT_PER_DAY: '1' });

    await runFailingCall(quota);

    await expect(quota.runModelCall(otherSubscription, returnText)).rejects.toThrow('The server');
  });

  test('refuses a subscription after three failed calls for each allowed summary', async () => {
    const quota = createQuota();

    for (let index = 0; index < 3; index += 1) await runFailingCall(quota);

    await expect(quota.runModelCall(subscription, returnText)).rejects.toThrow('3 model calls');
  });

  test('resets at midnight UTC', async () => {
    jest.useFakeTimers({ now: new Date('2026-03-01T23:59:00Z') });
    const quota = createQuota();
    await quota.runModelCall(subscription, returnText);

    jest.setSystemTime(new Date('2026-03-02T00:00:00Z'));

    expect(await quota.runModelCall(subscription, returnText)).toBe(MODEL_TEXT);
  });
});
