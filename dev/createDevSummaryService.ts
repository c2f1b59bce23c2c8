import { compact, delay, maxBy } from 'es-toolkit';

import type { SummaryTargetType } from '@/models/summaryRequest';
import type { DeviceStatus } from '@/services/deviceStatus';
import { SummaryRateLimitError, type SummaryService } from '@/services/summaries/summaryService';
import { truncateGraphemes } from '@/utils/text';

import { devOptions } from './devOptions';

const NORMAL_LATENCY_MS = 1200;
const SLOW_LATENCY_MS = 20_000;
const MAX_QUOTE_LENGTH = 140;

function quoteLongestLine(text: string): string {
  const line = maxBy(text.split('\n'), ({ length }) => length) ?? text;
  const quote = truncateGraphemes(line, MAX_QUOTE_LENGTH);
  return quote === line ? `“${quote}”` : `“${quote}…”`;
}

function composeSummary(targetType: SummaryTargetType, texts: string[]): string {
  const [firstQuote, ...laterQuotes] = texts.map(quoteLongestLine);
  const lastQuote = laterQuotes.pop();
  const middleQuote = laterQuotes[Math.floor(laterQuotes.length / 2)];
  return compact([
    `This ${targetType} began with: ${firstQuote}`,
    middleQuote && `Along the way you wrote: ${middleQuote}`,
    lastQuote && `Most recently: ${lastQuote}`,
  ]).join('\n\n');
}

/** Quotes the notes instead of calling a model, and follows the `summary` dev option. */
export function createDevSummaryService(deviceStatus: DeviceStatus): SummaryService | null {
  // Like the build configuration that it imitates, this value applies only at launch.
  if (devOptions.getState().summary === 'unconfigured') return null;
  return {
    providerName: 'Example AI',
    summarizeTexts: async (targetType, texts, signal) => {
      if (!deviceStatus.getState().isOnline) throw new Error('The device is offline');
      const { summary } = devOptions.getState();
      await delay(summary === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS, { signal });
      if (summary === 'failing') throw new Error('The dev option summary is failing');
      if (summary === 'rateLimited') {
        throw new SummaryRateLimitError('The dev option summary is rateLimited');
      }
      return { text: composeSummary(targetType, texts), generatedAt: Date.now() };
    },
  };
}
