import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { TabBar } from '@/components/ui/TabBar';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { getSearchPath, paths } from '@/utils/routes';

interface HomeHeaderProps {
  selectedRouteName: string;
  onSelectRoute: (routeName: string) => void;
}

export function HomeHeader({ selectedRouteName, onSelectRoute }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabs = [
    { key: 'index', label: t('common.tabs.projects') },
    { key: 'stories', label: t('common.tabs.stories') },
    { key: 'calendar', label: t('common.tabs.calendar') },
  ];

  return (
    <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.row}>
        <Logo size={26} />
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {t('common.appName')}
        </AppText>
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          color="textSecondary"
          onPress={() => router.push(getSearchPath())}
        />
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          color="textSecondary"
          onPress={() => router.push(paths.settings)}
        />
      </View>
      <TabBar tabs={tabs} selectedKey={selectedRouteName} onSelect={onSelectRoute} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: 6 },
  name: { flex: 1, marginLeft: spacing.sm },
});
