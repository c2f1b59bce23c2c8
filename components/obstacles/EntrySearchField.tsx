import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useSearchText } from '@/hooks/search/useSearchText';

/** Holds the typed text itself, so that a keystroke renders no rows. */
export function EntrySearchField({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { text, changeText } = useSearchText(onSearch);

  return (
    <View style={styles.field}>
      <TextField
        role="searchbox"
        label={t('common.search')}
        value={text}
        placeholder={t('obstacles.entryPicker.placeholder')}
        leading={<Icon name="search-outline" color="textTertiary" />}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
