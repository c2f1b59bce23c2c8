import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { PrivacyTopic } from '@/components/settings/PrivacyTopic';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Card style={styles.introduction}>
          <Logo size={44} />
          <AppText role="heading" variant="title" align="center">
            {t('privacy.headline')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('privacy.introduction')}
          </AppText>
        </Card>
        <Section label={t('privacy.sections.storage')}>
          <PrivacyTopic topic="device" icon="phone-portrait-outline" />
          <PrivacyTopic topic={Platform.OS === 'ios' ? 'iCloud' : 'drive'} icon="cloud-outline" />
          <PrivacyTopic topic="deleted" icon="trash-outline" />
        </Section>
        <Section label={t('privacy.sections.sharing')}>
          <PrivacyTopic topic="summaries" icon="sparkles-outline" />
          <PrivacyTopic topic="export" icon="share-outline" />
          <PrivacyTopic topic="widgets" icon="grid-outline" />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
