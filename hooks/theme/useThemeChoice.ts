import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { playHaptic } from '@/hooks/playHaptic';
import { useProGate } from '@/hooks/useProGate';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { ThemeId } from '@/models/theme';
import { getActiveThemeId } from '@/models/tier';

interface ThemeChoice {
  name: string;
  isSelected: boolean;
  isLocked: boolean;
  radioProps: Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'>;
}

/** The state of the radio button that selects `themeId`. A locked theme opens Upgrade instead. */
export function useThemeChoice(themeId: ThemeId): ThemeChoice {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isSelected = useSettings(getActiveThemeId) === themeId;
  const { isLocked, runOrUpgrade } = useProGate({ type: 'useTheme', themeId });
  const name = t(`themes.names.${themeId}`);

  return {
    name,
    isSelected,
    isLocked,
    radioProps: {
      role: 'radio',
      'aria-label': isLocked ? t('common.proLabel', { label: name }) : name,
      'aria-checked': isSelected,
      onPress: () => {
        playHaptic('selection');
        runOrUpgrade(() => updateSettings({ themeId }));
      },
    },
  };
}
