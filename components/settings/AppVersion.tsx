import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { Logo } from '@/components/ui/Logo';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <LabelBacking style={styles.row}>
      <Logo size={16} />
      <AppText variant="caption" color="textTertiary">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </LabelBacking>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', gap: 6 },
});
