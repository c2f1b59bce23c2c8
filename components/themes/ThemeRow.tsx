import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/theme/useTheme';
import { paths } from '@/utils/routes';

/** The Settings row that names the active theme and opens Themes. */
export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const { themeId } = useTheme();
  return (
    <ListRow
      icon="color-palette-outline"
      title={t('themes.row')}
      value={t(`themes.names.${themeId}`)}
      onPress={() => router.push(paths.themes)}
    />
  );
}
