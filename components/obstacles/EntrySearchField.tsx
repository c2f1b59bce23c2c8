import { type ReactNode, useState, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';

const DEBOUNCE_MS = 120;

/** Holds the typed text itself, so that a keystroke renders no rows. */
export function EntrySearchField({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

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
        onChangeText={setText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
