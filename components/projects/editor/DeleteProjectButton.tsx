import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { Button } from '@/components/ui/Button';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import { radii } from '@/constants/theme';
import { useStories } from '@/hooks/journalQueries';
import { useDeleteProject } from '@/hooks/projects/useDeleteProject';
import { DELETION_RETENTION_DAYS } from '@/models/limits';
import type { ProjectOverview } from '@/models/project';

interface DeleteProjectButtonProps {
  project: ProjectOverview;
  onDeleted: () => void;
}

export function DeleteProjectButton({ project, onDeleted }: DeleteProjectButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteProject(project.id);
  const storyCount = useStories(project.id).data?.length;

  const days = t('common.dayCount', { count: DELETION_RETENTION_DAYS });
  const hasContent = storyCount !== undefined && project.entryCount + storyCount > 0;
  const message = hasContent
    ? t('projects.deletion.message', {
        entries: t('common.entryCount', { count: project.entryCount }),
        photos: t('common.photoCount', { count: project.photoCount }),
        stories: t('common.storyCount', { count: storyCount }),
        days,
      })
    : t('projects.deletion.emptyMessage', { days });

  return (
    <View style={styles.container}>
      <LabelBacking style={styles.backing}>
        <Button
          variant="dangerText"
          label={t('projects.deletion.action')}
          icon="trash-outline"
          onPress={() => setIsConfirming(true)}
        />
      </LabelBacking>
      <ConfirmSheet
        isOpen={isConfirming}
        illustration={
          <ProjectThumbnail project={project} size={60} borderRadius={radii.container} />
        }
        title={t('projects.deletion.title', { name: project.name })}
        message={message}
        confirmLabel={t('projects.deletion.action')}
        confirmIcon="trash-outline"
        cancelLabel={t('projects.deletion.cancel')}
        isPending={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  backing: { paddingVertical: 0, borderRadius: radii.round },
});
