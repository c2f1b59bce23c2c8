import { loadConfig } from '@/server/config';
import { createDailyQuota } from '@/server/dailyQuota';

import { buildCompletion, buildVariables, startTestServer } from './support/startTestServer';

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
    ['APP_STORE_APP_ID', undefined],
    ['APP_STORE_ROOT_CERTIFICATES', 'missing.cer'],
    ['PLAY_SERVICE_ACCOUNT', 'package.json'],
    ['GLOBAL_LIMIT_PER_DAY', 'many'],
  ])('names %s when its value is %p', (name, value) => {
    expect(() => loadConfig({ ...VALID_VARIABLES, [name]: value })).toThrow(name);
  });

  test('requires at least one store', () => {
    const { MODEL_BASE_URL, MODEL_NAME, MODEL_API_KEY } = VALID_VARIABLES;

    expect(() => loadConfig({ MODEL_BASE_URL, MODEL_NAME, MODEL_API_KEY })).toThrow('or both');
  });
});

describe('daily quota', () => {
  const config = loadConfig({
    ...VALID_VARIABLES,
    SUBSCRIPTION_LIMIT_PER_DAY: '1',
    GLOBAL_LIMIT_PER_DAY: '2',
  });
  const subscription = { id: 'first', isTest: false };

  afterEach(() => jest.useRealTimers());

  test('leaves the global quota to others when one subscription is refused', () => {
    const quota = createDailyQuota(config);
    quota.consumeRequest(subscription);

    expect(() => quota.consumeRequest(subscription)).toThrow('daily limit of 1');
    expect(() => quota.consumeRequest({ ...subscription, id: 'second' })).not.toThrow();
  });

  test('resets at midnight UTC', () => {
    jest.useFakeTimers({ now: new Date('2026-03-01T23:59:00Z') });
    const quota = createDailyQuota(config);
    quota.consumeRequest(subscription);

    jest.setSystemTime(new Date('2026-03-02T00:00:00Z'));

    expect(() => quota.consumeRequest(subscription)).not.toThrow();
  });
});
