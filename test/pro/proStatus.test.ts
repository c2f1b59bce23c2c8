import { describeProStatus } from '@/components/pro/describeProStatus';
import { createFormatter } from '@/models/formatter';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';

const formatter = createFormatter({ locale: 'en-US', uses24HourClock: null, today: '2027-01-09' });
const activeSettings: Settings = {
  ...DEFAULT_SETTINGS,
  isPro: true,
  proPlan: 'yearly',
  proExpiresAt: new Date(2027, 8, 6).getTime(),
  proWillRenew: true,
};

test.each([
  ['a renewing plan', {}, 'Active. Your yearly plan renews on Sep 6, 2027.'],
  ['a cancelled plan', { proWillRenew: false }, 'Active until Sep 6, 2027. It won’t renew.'],
  ['a plan without a date', { proExpiresAt: null }, 'Active. Everything is unlocked.'],
  [
    'a cancelled plan without a date',
    { proExpiresAt: null, proWillRenew: false },
    'Active until the end of this billing period.',
  ],
  [
    'a grace period',
    { proExpiresAt: new Date(2027, 0, 5).getTime() },
    'Active. Everything is unlocked.',
  ],
])('describes %s', (_title, changes, expectedText) => {
  expect(describeProStatus({ ...activeSettings, ...changes }, formatter)).toBe(expectedText);
});
