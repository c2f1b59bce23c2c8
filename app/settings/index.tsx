import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportRow } from '@/components/archive/ExportRow';
import { RestoreRow } from '@/components/archive/RestoreRow';
import { ProStatusCard } from '@/components/pro/ProStatusCard';
import { RestorePurchasesRow } from '@/components/pro/RestorePurchasesRow';
import { AppVersion } from '@/components/settings/AppVersion';
import { SummaryConsentRow } from '@/components/summaries/SummaryConsentRow';
import { SyncRow } from '@/components/sync/SyncRow';
import { ThemeRow } from '@/components/themes/ThemeRow';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { WidgetsRow } from '@/components/widgets/WidgetsRow';
import { spacing } from '@/constants/theme';
import { paths } from '@/utils/routes';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.settings')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ProStatusCard />
        <Section label={t('settings.appearance')}>
          <ThemeRow />
          <WidgetsRow />
        </Section>
        <Section label={t('settings.journal')}>
          <SyncRow />
          <SummaryConsentRow />
          <ExportRow />
          <RestoreRow />
          <ListRow
            icon="trash-outline"
            title={t('recentlyDeleted.title')}
            subtitle={t('recentlyDeleted.summary')}
            onPress={() => router.push(paths.recentlyDeleted)}
          />
        </Section>
        <Section label={t('settings.about')}>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            subtitle={t('privacy.summary')}
            onPress={() => router.push(paths.privacy)}
          />
          <RestorePurchasesRow />
        </Section>
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, paddingTop: spacing.xs } });
