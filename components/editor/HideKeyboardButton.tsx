import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { sizes } from '@/constants/theme';

import { EditorIcon } from './EditorIcon';

export function HideKeyboardButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppPressable aria-label={t('editor.hideKeyboard')} onPress={onPress} style={styles.button}>
      <EditorIcon name="hideKeyboard" color="textPrimary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
