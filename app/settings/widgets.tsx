import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { HomeScreenPreview } from '@/components/widgets/preview/HomeScreenPreview';
import { WidgetKinds } from '@/components/widgets/WidgetKinds';
import { WidgetSteps } from '@/components/widgets/WidgetSteps';
import { WidgetStoryRow } from '@/components/widgets/WidgetStoryRow';
import { spacing } from '@/constants/theme';
import { useWidgetSnapshot } from '@/hooks/widgets/useWidgetSnapshot';

export default function WidgetsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} />
      <QueryContent query={useWidgetSnapshot()}>
        {(snapshot) => (
          <ScreenScrollView contentContainerStyle={styles.content}>
            <HomeScreenPreview snapshot={snapshot} />
            <Card>
              <WidgetStoryRow snapshot={snapshot} />
            </Card>
            <WidgetSteps />
            <WidgetKinds />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, paddingTop: spacing.xs } });
