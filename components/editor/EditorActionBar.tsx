import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { EditorExit } from '@/hooks/editor/useEditorExit';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';

interface EditorActionBarProps {
  picker: PhotoPickerControls;
  exit: EditorExit;
}

export function EditorActionBar({ picker, exit }: EditorActionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View style={styles.row}>
        <IconButton
          variant="raised"
          icon="camera-outline"
          label={t('editor.photos.camera')}
          disabled={!picker.canAddPhotos}
          onPress={() => picker.addPhotos('camera')}
        />
        <IconButton
          variant="raised"
          icon="images-outline"
          label={t('editor.photos.library')}
          disabled={!picker.canAddPhotos}
          onPress={() => picker.addPhotos('library')}
        />
        <Button
          icon="checkmark"
          label={t('editor.save')}
          isLoading={exit.isSaving}
          onPress={exit.saveEntry}
          style={styles.saveButton}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1, paddingHorizontal: spacing.sm },
});
