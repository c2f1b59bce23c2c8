import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useProGate } from '@/hooks/useProGate';
import { WIDGET_NAMES, type WidgetName } from '@/models/widgetSnapshot';
import { paths } from '@/utils/routes';

const ICONS: Record<WidgetName, IconName> = {
  RecentEntries: 'list-outline',
  StoryProgress: 'git-commit-outline',
  QuickEntry: 'create-outline',
};

export function WidgetKinds(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runOrUpgrade } = useProGate({ type: 'themeWidgets' });
  return (
    <Section label={t('widgets.kindsLabel')}>
      {WIDGET_NAMES.map((name) => (
        <ListRow
          key={name}
          icon={ICONS[name]}
          title={t(`widgets.kinds.${name}.name`)}
          subtitle={t(`widgets.kinds.${name}.description`)}
        />
      ))}
      <ListRow
        icon="color-palette-outline"
        title={t('widgets.theme.title')}
        subtitle={t(isLocked ? 'widgets.theme.locked' : 'widgets.theme.unlocked')}
        isLocked={isLocked}
        onPress={() => runOrUpgrade(() => router.push(paths.themes))}
      />
    </Section>
  );
}
