import { createHmac, randomBytes } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import type { Subscription } from './proofs/subscription';

interface DailyQuota {
  /** Counts one model call, or throws status 429 without counting it. */
  consumeRequest: (subscription: Subscription) => void;
}

/** Counts in memory per UTC day. The global limit also bounds the number of counters. */
export function createDailyQuota(config: ServerConfig): DailyQuota {
  // A Google Play subscription id is the proof itself, so only its HMAC outlives the request.
  const hmacKey = randomBytes(32);
  const countsByKey = new Map<string, number>();
  let globalCount = 0;
  let countedDayIndex = 0;

  return {
    consumeRequest: ({ id, isTest }) => {
      const dayIndex = Math.floor(Date.now() / millisecondsInDay);
      if (dayIndex !== countedDayIndex) {
        countedDayIndex = dayIndex;
        countsByKey.clear();
        globalCount = 0;
      }

      const key = createHmac('sha256', hmacKey).update(id).digest('base64');
      const count = countsByKey.get(key) ?? 0;
      const limit = isTest
        ? config.TEST_SUBSCRIPTION_LIMIT_PER_DAY
        : config.SUBSCRIPTION_LIMIT_PER_DAY;
      if (count >= limit) {
        throw new HttpError(429, `The subscription has reached its daily limit of ${limit}`);
      }
      if (globalCount >= config.GLOBAL_LIMIT_PER_DAY) {
        throw new HttpError(429, 'The server has reached its daily limit');
      }
      countsByKey.set(key, count + 1);
      globalCount += 1;
    },
  };
}
