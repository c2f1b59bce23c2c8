import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { getEntryEditorPath } from '@/utils/routes';

interface EditEntryButtonProps {
  entryId: string;
  variant: 'primary' | 'secondary';
}

export function EditEntryButton({ entryId, variant }: EditEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isFloating
      variant={variant}
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => router.push(getEntryEditorPath(entryId))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 120 } });
