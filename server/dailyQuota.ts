import { createHmac, randomBytes } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import type { Subscription } from './proofs/subscription';

/** Without this bound, one subscription's failing calls could exhaust the global limit. */
const MAX_CALLS_PER_SUMMARY = 3;

interface DailyQuota {
  /** Runs and counts `callModel`, or rejects with status 429 without running it. */
  runModelCall: (subscription: Subscription, callModel: () => Promise<string>) => Promise<string>;
}

interface Usage {
  /** Calls that succeeded or are in progress. */
  summaryCount: number;
  /** Includes failed calls, which the provider may bill. */
  callCount: number;
}

/** Counts in memory per UTC day. The global limit also bounds the number of counters. */
export function createDailyQuota(config: ServerConfig): DailyQuota {
  // A Google Play subscription id is the proof itself, so only its HMAC outlives the request.
  const hmacKey = randomBytes(32);
  const usageByKey = new Map<string, Usage>();
  let globalCallCount = 0;
  let countedDayIndex = 0;

  function resetExpiredCounts(): void {
    const dayIndex = Math.floor(Date.now() / millisecondsInDay);
    if (dayIndex === countedDayIndex) return;
    countedDayIndex = dayIndex;
    usageByKey.clear();
    globalCallCount = 0;
  }

  /** Counts a call before it starts, so that concurrent requests cannot exceed a limit. */
  function reserveCall({ id, isTest }: Subscription): Usage {
    resetExpiredCounts();
    const key = createHmac('sha256', hmacKey).update(id).digest('base64');
    const usage = usageByKey.get(key) ?? { summaryCount: 0, callCount: 0 };
    const limit = isTest
      ? config.TEST_SUBSCRIPTION_LIMIT_PER_DAY
      : config.SUBSCRIPTION_LIMIT_PER_DAY;
    if (usage.summaryCount >= limit) {
      throw new HttpError(429, `The subscription has reached its daily limit of ${limit}`);
    }
    if (usage.callCount >= limit * MAX_CALLS_PER_SUMMARY) {
      throw new HttpError(429, `The subscription has made ${usage.callCount} model calls today`);
    }
    if (globalCallCount >= config.GLOBAL_LIMIT_PER_DAY) {
      throw new HttpError(429, 'The server has reached its daily limit');
    }

    usage.summaryCount += 1;
    usage.callCount += 1;
    globalCallCount += 1;
    usageByKey.set(key, usage);
    return usage;
  }

  return {
    runModelCall: async (subscription, callModel) => {
      const usage = reserveCall(subscription);
      try {
        return await callModel();
      } catch (error) {
        usage.summaryCount -= 1;
        throw error;
      }
    },
  };
}
