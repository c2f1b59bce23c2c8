import type { EditorBridge } from '@10play/tentap-editor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import type { EditorExit } from '@/hooks/editor/useEditorExit';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useContentPadding } from '@/hooks/useContentPadding';

import { FormatButtons } from './FormatButtons';

interface EditorToolbarProps {
  bridge: EditorBridge;
  picker: PhotoPickerControls;
  exit: EditorExit;
  onEditLink: () => void;
}

export function EditorToolbar({ bridge, picker, exit, onEditLink }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = {
    paddingHorizontal: useContentPadding().paddingHorizontal - spacing.sm,
    // A software keyboard covers this inset. With a hardware keyboard it clears the home bar.
    paddingBottom: useSafeAreaInsets().bottom,
  };

  return (
    <View style={[styles.bar, padding]}>
      <View role="toolbar" style={styles.row}>
        <FormatButtons bridge={bridge} onEditLink={onEditLink} />
        <View style={styles.divider} />
        <IconButton
          icon="camera-outline"
          color="accent"
          label={t('editor.photos.camera')}
          disabled={!picker.canAddPhotos}
          onPress={() => picker.addPhotos('camera')}
        />
        <IconButton
          icon="checkmark"
          color="onAccent"
          label={t('editor.save')}
          disabled={exit.isSaving}
          onPress={exit.saveEntry}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surfaceRaised },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 3 },
  divider: { width: 1, height: spacing.xxl, backgroundColor: palette.border },
  // On a narrow phone it shrinks before the format buttons have to scroll.
  saveButton: {
    width: 56,
    minWidth: sizes.touchTarget,
    flexShrink: 100,
    backgroundColor: palette.accent,
  },
}));
