import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppPressable } from '@/components/ui/AppPressable';
import { Checkmark } from '@/components/ui/Checkmark';
import { radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import type { ProjectPhoto } from '@/services/journal/projectPhotoQueries';

export const COVER_OPTION_PADDING = 3;

interface CoverOptionProps {
  photo: ProjectPhoto;
  index: number;
  isChecked: boolean;
  onPress: () => void;
}

export function CoverOption({ photo, index, isChecked, onPress }: CoverOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useFormatter().formatRelativeDate(photo.entry.localDate, 'long');
  return (
    <AppPressable
      role="radio"
      aria-label={t('projects.cover.photoLabel', { position: index + 1, date })}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.option}
    >
      <PhotoImage photoId={photo.id} style={styles.photo} />
      {isChecked && (
        <View style={styles.selection}>
          <Checkmark isChecked />
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  option: { padding: COVER_OPTION_PADDING },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.thumbnail },
  selection: {
    position: 'absolute',
    inset: COVER_OPTION_PADDING,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: 3,
    borderColor: palette.accent,
  },
}));
