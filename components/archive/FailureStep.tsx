import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import { spacing } from '@/constants/theme';
import { describeFailure } from '@/hooks/archive/archiveMessages';

import { ArchiveStep } from './ArchiveStep';

interface FailureStepProps {
  error: Error;
  operation: 'export' | 'restore';
  retryLabel: string;
  onRetry: () => void;
}

export function FailureStep({
  error,
  operation,
  retryLabel,
  onRetry,
}: FailureStepProps): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  return (
    <ArchiveStep
      icon="alert-circle-outline"
      {...describeFailure(error, operation)}
      buttons={
        <>
          <Button label={retryLabel} onPress={() => onRetry()} />
          <Button variant="secondary" label={t('common.close')} onPress={requestClose} />
        </>
      }
    >
      <View style={styles.notice}>
        <Icon name="shield-checkmark-outline" size={18} color="success" />
        <AppText variant="bodySmall" color="textSecondary" style={styles.noticeText}>
          {t('archive.unchanged')}
        </AppText>
      </View>
    </ArchiveStep>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
});
