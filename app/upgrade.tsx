import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UpgradeScreen } from '@/components/pro/UpgradeScreen';
import { ThemeScope } from '@/components/themes/ThemeScope';
import { ANIMATED_THEME_IDS } from '@/models/theme';

export default function UpgradeRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ themeId?: string }>();
  const themeId = ANIMATED_THEME_IDS.find((id) => id === parameters.themeId);
  if (!themeId) return <UpgradeScreen />;
  return (
    <ThemeScope themeId={themeId}>
      <UpgradeScreen />
    </ThemeScope>
  );
}
