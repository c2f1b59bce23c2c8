import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import type { ObstacleInput } from '@/models/obstacle';
import { getSearchTerms } from '@/models/searchText';

import { EntryChoiceList } from './EntryChoiceList';
import { EntrySearchField } from './EntrySearchField';

interface EntryPickerSheetProps {
  projectId: string;
  control: Control<ObstacleInput>;
  onClose: () => void;
}

/** Selects the obstacle form's entries from the whole project. */
export function EntryPickerSheet(props: EntryPickerSheetProps): ReactNode {
  return (
    <Sheet isOpen onClose={props.onClose}>
      <EntryPicker {...props} />
    </Sheet>
  );
}

function EntryPicker({ projectId, control, onClose }: EntryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'entryIds' });
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SheetHeader
        title={t('obstacles.entryPicker.title')}
        actions={
          <AppText variant="caption" color="textTertiary">
            {t('obstacles.editor.chosenCount', { count: field.value.length })}
          </AppText>
        }
      />
      <EntrySearchField onSearch={setSearchText} />
      <EntryChoiceList
        projectId={projectId}
        terms={getSearchTerms(searchText)}
        selectedIds={field.value}
        onChange={field.onChange}
      />
      <SheetFooter>
        <Button label={t('common.done')} onPress={onClose} />
      </SheetFooter>
    </>
  );
}
