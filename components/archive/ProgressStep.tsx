import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';
import type { TaskProgress } from '@/hooks/archive/useCancellableTask';
import { useTheme } from '@/hooks/theme/useTheme';

import { ArchiveStep } from './ArchiveStep';

interface ProgressStepProps {
  icon: IconName;
  title: string;
  task: TaskProgress;
}

export function ProgressStep({ icon, title, task }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  // Auto-lock would suspend a long task. Android may destroy the activity before the release.
  useKeepAwake('archive', { suppressDeactivateWarnings: true });

  return (
    <ArchiveStep
      icon={icon}
      title={title}
      message={t('archive.keepOpen')}
      buttons={
        <Button
          variant="secondary"
          label={t(task.isCancelling ? 'archive.cancelling' : 'common.cancel')}
          isLoading={task.isCancelling}
          onPress={task.cancel}
        />
      }
    >
      <View style={styles.progress}>
        <View aria-hidden style={styles.status}>
          <AppText variant="statistic" color="accent">
            {t('archive.percentage', { value: Math.round(task.progress * 100) })}
          </AppText>
          {!task.isCancelling && <ActivityIndicator color={palette.textTertiary} />}
        </View>
        <ProgressBar progress={task.progress} label={title} />
      </View>
    </ArchiveStep>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
