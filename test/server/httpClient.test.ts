import { capNoteTexts } from '@/models/summaryRequest';
import { createHttpSummaryService } from '@/services/summaries/createHttpSummaryService';
import { SummaryRateLimitError } from '@/services/summaries/summaryService';
import { buildEntitlement } from '@/test/support/fakes/fakePurchaseService';

import { buildAppStoreProof, getTimestampInDays } from './support/appStoreProofs';
import { MODEL_TEXT, NOTE_TEXTS, PROVIDER_NAME, startTestServer } from './support/startTestServer';

/** Calls the server at `url` through the app's client. */
function requestSummary(url, options = {}) {
  const {
    texts = NOTE_TEXTS,
    providerName = PROVIDER_NAME,
    proof = buildAppStoreProof(),
    entitlement = buildEntitlement({ proof }),
    signal = new AbortController().signal,
  } = options;
  const client = createHttpSummaryService(
    { url, providerName },
    { getEntitlement: async () => entitlement },
  );
  return client.summarizeTexts('project', texts, signal);
}

test('returns the text of the model with its generation time', async () => {
  const { url } = await startTestServer();

  expect(await requestSummary(url)).toEqual({ text: MODEL_TEXT, generatedAt: expect.any(Number) });
});

test('gives the model a fixed prompt and the notes, and nothing else', async () => {
  const { url, model } = await startTestServer();

  await requestSummary(url);

  expect(JSON.parse(model.requests[0].body)).toEqual({
    model: 'test-model',
    max_completion_tokens: 600,
    messages: [
      { role: 'system', content: expect.stringContaining('journal about one project') },
      { role: 'user', content: JSON.stringify(NOTE_TEXTS) },
    ],
  });
});

test('accepts a server URL with a trailing slash', async () => {
  const { url } = await startTestServer();

  expect(await requestSummary(`${url}/`)).toMatchObject({ text: MODEL_TEXT });
});

test.each([
  ['emoji', '👩‍🔧'],
  ['CJK', '木'],
  ['JSON-escaped', '\u0001'],
])('accepts the largest capped request of %s text', async (_name, character) => {
  const { url } = await startTestServer();
  const { texts } = capNoteTexts(Array(300).fill(character.repeat(151)));

  expect(await requestSummary(url, { texts })).toMatchObject({ text: MODEL_TEXT });
});

test.each([
  ['too many texts', 413, { texts: Array(201).fill('Sanded') }],
  ['too many characters', 413, { texts: ['a'.repeat(15_000), 'b'.repeat(15_001)] }],
  [
    'an oversized body',
    413,
    { proof: { store: 'appStore', signedTransaction: 'a'.repeat(270_000) } },
  ],
  ['malformed texts', 400, { texts: [{ note: 'Sanded' }] }],
  ['no texts', 400, { texts: [] }],
  ['consent to another provider', 409, { providerName: 'Previous AI' }],
  ['no proof', 401, { proof: null }],
  ['an unsigned proof', 401, { proof: { store: 'appStore', signedTransaction: 'unsigned' } }],
  [
    'an expired proof',
    403,
    { proof: buildAppStoreProof({ transaction: { expiresDate: getTimestampInDays(-1) } }) },
  ],
])(
  'a request with %s gets status %i and never reaches the model',
  async (_name, status, options) => {
    const { url, model } = await startTestServer();

    await expect(requestSummary(url, options)).rejects.toThrow(`status ${status}`);

    expect(model.requests).toEqual([]);
  },
);

test.each(['IP_LIMIT_PER_MINUTE', 'SUBSCRIPTION_LIMIT_PER_DAY', 'GLOBAL_LIMIT_PER_DAY'])(
  'a request over %s gets status 429 and never reaches the model',
  async (variableName) => {
    const { url, model } = await startTestServer({ variables: { [variableName]: '1' } });
    await requestSummary(url);

    await expect(requestSummary(url)).rejects.toThrow(SummaryRateLimitError);

    expect(model.requests).toHaveLength(1);
  },
);

test('sends nothing when the store reports no subscription', async () => {
  const { url, logLines } = await startTestServer();

  await expect(requestSummary(url, { entitlement: null })).rejects.toThrow(
    'no active subscription',
  );

  expect(logLines.join('')).not.toContain('POST');
});

test('rejects when its signal aborts a request in progress', async () => {
  const { url, model } = await startTestServer({ modelResponse: null });
  const controller = new AbortController();
  const summary = requestSummary(url, { signal: controller.signal });
  await model.waitForRequest();

  controller.abort();

  await expect(summary).rejects.toMatchObject({ name: 'AbortError' });
});
