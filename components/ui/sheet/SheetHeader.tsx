import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useSheetControls } from './SheetContext';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Content above the title. */
  overline?: ReactNode;
  /** Controls before the close button. */
  actions?: ReactNode;
}

export function SheetHeader({ title, subtitle, overline, actions }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.title}>
          {overline}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {actions}
        <IconButton
          icon="close"
          label={t('common.close')}
          color="textSecondary"
          onPress={requestClose}
        />
      </View>
      {subtitle ? (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
