import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PendantLamp } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import { spacing } from '@/constants/theme';

import { SummaryLayout } from './SummaryLayout';

interface SummaryNoticeProps {
  title: string;
  icon: IconName;
  heading: string;
  message?: string;
  /** Replaces the Done button. */
  action?: ReactNode;
}

/** A state of the sheet that has no summary to show. */
export function SummaryNotice({
  title,
  icon,
  heading,
  message,
  action,
}: SummaryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  return (
    <SummaryLayout
      title={title}
      footer={
        action ?? <Button variant="secondary" label={t('common.done')} onPress={requestClose} />
      }
    >
      <View style={styles.notice}>
        <PendantLamp icon={icon} />
        <AppText role="heading" variant="title" align="center">
          {heading}
        </AppText>
        {message ? (
          <AppText variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </View>
    </SummaryLayout>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingBottom: spacing.lg },
  message: { maxWidth: 300, alignSelf: 'center' },
});
