import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { BenefitList } from './BenefitList';
import { UpgradeLayout } from './UpgradeLayout';

export function UpgradeSuccess(): ReactNode {
  const { t } = useTranslation();
  const headline = t('pro.success.headline');

  useAnnouncement(headline);

  return (
    <UpgradeLayout
      headline={headline}
      footer={<Button label={t('pro.success.continue')} onPress={navigateBack} />}
    >
      <BenefitList isUnlocked />
      <AppText variant="quote" color="textSecondary" align="center" style={styles.message}>
        {t('pro.success.message')}
      </AppText>
    </UpgradeLayout>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: spacing.lg } });
