import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemePicker } from '@/components/themes/ThemePicker';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ThemesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('themes.title')} />
      <ThemePicker />
    </Screen>
  );
}
