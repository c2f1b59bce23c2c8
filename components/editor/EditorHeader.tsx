import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MAX_BAR_FONT_SCALE, sizes } from '@/constants/theme';
import { useProjects } from '@/hooks/journalQueries';
import { hasUnsavedWork } from '@/models/draft';
import type { DraftSession } from '@/services/editor/draftSession';

import { DraftStatus } from './DraftStatus';
import { HideKeyboardButton } from './HideKeyboardButton';

interface EditorHeaderProps {
  session: DraftSession;
  isTyping: boolean;
  onHideKeyboard: () => void;
  onChangeProject: () => void;
  onDiscard: () => void;
}

export function EditorHeader({
  session,
  isTyping,
  onHideKeyboard,
  onChangeProject,
  onDiscard,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects().data ?? [];
  const projectId = useStore(session.store, ({ draft }) => draft.projectId);
  const isNewEntry = useStore(session.store, ({ draft }) => draft.entryId === null);
  const canDiscard = useStore(session.store, ({ draft }) => hasUnsavedWork(draft));
  const projectName = projects.find(({ id }) => id === projectId)?.name ?? '';
  const canChangeProject = isNewEntry && projects.some(({ id }) => id !== projectId);

  const title = (
    <>
      <View style={styles.nameRow}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {projectName}
        </AppText>
        {canChangeProject && <Icon name="chevron-expand" size={14} color="accent" />}
      </View>
      <DraftStatus session={session} />
    </>
  );
  const discardButton = canDiscard && (
    <IconButton
      icon="trash-outline"
      label={t('editor.discard.confirm')}
      color="textSecondary"
      onPress={onDiscard}
    />
  );

  return (
    <ScreenHeader
      backIcon="chevron-down"
      trailing={isTyping ? <HideKeyboardButton onPress={onHideKeyboard} /> : discardButton}
    >
      {canChangeProject ? (
        <AppPressable
          aria-label={t('editor.project.change', { projectName })}
          onPress={onChangeProject}
          style={styles.title}
        >
          {title}
        </AppPressable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
