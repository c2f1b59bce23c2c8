import { i18n } from '@/locales/i18n';
import type { Formatter } from '@/models/formatter';
import { toLocalDate } from '@/models/localDate';
import type { Settings } from '@/models/settings';

export function describeProStatus(
  { isPro, proPlan, proExpiresAt, proWillRenew }: Settings,
  { today, formatDate }: Formatter,
): string {
  const { t } = i18n;
  if (!isPro) return t(proPlan ? 'pro.status.lapsed' : 'pro.status.free');

  // Google Play reports no date, and during a grace period the App Store reports a past one.
  const expiryDate = proExpiresAt === null ? null : toLocalDate(proExpiresAt);
  if (!proPlan || !expiryDate || expiryDate < today || proWillRenew === null) {
    return t(proWillRenew === false ? 'pro.status.ending' : 'pro.status.active');
  }

  const date = formatDate(expiryDate, 'shortWithYear');
  return t(proWillRenew ? `pro.status.renewsOn.${proPlan}` : 'pro.status.endsOn', { date });
}
