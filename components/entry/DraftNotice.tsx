import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDrafts } from '@/hooks/journalQueries';
import type { EntryDetail } from '@/models/entry';
import { getEntryEditorPath } from '@/utils/routes';

export function DraftNotice({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const { data: drafts } = useDrafts(entry.projectId);
  if (!drafts?.some((draft) => draft.entryId === entry.id)) return null;

  return (
    <Banner
      icon="create-outline"
      title={t('entry.draft.title')}
      message={t('entry.draft.message')}
      action={{
        label: t('entry.draft.resume'),
        onPress: () => router.push(getEntryEditorPath(entry.id)),
      }}
    />
  );
}
