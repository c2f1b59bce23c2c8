import { delay } from 'es-toolkit';

export const FAKE_SUMMARY_TEXT = 'The lamp went from a sketch to first light.';

/** Returns fixed text, and fails while offline. Set `delayMs` or `error` to change the outcome. */
export function createFakeSummaryService(deviceStatus) {
  const service = {
    providerName: 'Test AI',
    delayMs: 0,
    error: null,
    summarizeTexts: jest.fn(async (_targetType, _texts, signal) => {
      if (!deviceStatus.getState().isOnline) throw new Error('The device is offline');
      if (service.delayMs > 0) await delay(service.delayMs, { signal });
      if (service.error) throw service.error;
      return { text: FAKE_SUMMARY_TEXT, generatedAt: Date.now() };
    }),
  };
  return service;
}
