import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceRow, ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { EntryOrder } from '@/models/entry';
import type { ProjectOverview } from '@/models/project';
import { getProjectEditorPath, getSearchPath } from '@/utils/routes';

interface ProjectMenuSheetProps {
  project: ProjectOverview;
  isOpen: boolean;
  onClose: () => void;
}

export function ProjectMenuSheet({ project, isOpen, onClose }: ProjectMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const order = useSettings((settings) => settings.timelineOrder);
  const updateSettings = useUpdateSettings();

  function selectOrder(timelineOrder: EntryOrder): void {
    updateSettings({ timelineOrder });
    onClose();
  }

  function openPath(path: string): void {
    onClose();
    router.push(path);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={project.name} />
      <SheetBody>
        {project.description ? (
          <AppText variant="bodySmall" color="textSecondary">
            {project.description}
          </AppText>
        ) : null}
        <View role="radiogroup">
          <SectionHeading label={t('projectDetail.menu.order')} />
          <RowGroup>
            <ChoiceRow
              role="radio"
              icon="arrow-down"
              title={t('projectDetail.menu.newestFirst')}
              isChecked={order === 'newestFirst'}
              onPress={() => selectOrder('newestFirst')}
            />
            <ChoiceRow
              role="radio"
              icon="arrow-up"
              title={t('projectDetail.menu.oldestFirst')}
              subtitle={t('projectDetail.menu.oldestFirstHint')}
              isChecked={order === 'oldestFirst'}
              onPress={() => selectOrder('oldestFirst')}
            />
          </RowGroup>
        </View>
        <RowGroup>
          <ListRow
            icon="search-outline"
            title={t('projectDetail.menu.search')}
            onPress={() => openPath(getSearchPath(project.id))}
          />
          <ListRow
            icon="create-outline"
            title={t('projectDetail.menu.edit')}
            onPress={() => openPath(getProjectEditorPath(project.id))}
          />
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
