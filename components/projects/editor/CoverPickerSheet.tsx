import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ChoiceRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { SheetList } from '@/components/ui/sheet/SheetList';
import { spacing } from '@/constants/theme';
import { useProjectPhotos } from '@/hooks/projects/useProjectPhotos';

import { COVER_OPTION_PADDING, CoverOption } from './CoverOption';

const COLUMN_COUNT = 3;

interface CoverPickerSheetProps {
  isOpen: boolean;
  projectId: string;
  /** Null selects the latest photo. */
  selectedPhotoId: string | null;
  onSelect: (photoId: string | null) => void;
  onClose: () => void;
}

export function CoverPickerSheet({
  isOpen,
  projectId,
  selectedPhotoId,
  onSelect,
  onClose,
}: CoverPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const photosQuery = useProjectPhotos(projectId);
  const loadNextPage = (): void => void photosQuery.fetchNextPage({ cancelRefetch: false });

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={t('projects.cover.title')} />
      <QueryContent query={photosQuery}>
        {(photos) => (
          <SheetList
            data={photos}
            numColumns={COLUMN_COUNT}
            keyExtractor={(photo) => photo.id}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <Card style={styles.latestOption}>
                <ChoiceRow
                  role="radio"
                  leading={<Thumbnail photoId={photos[0]?.id} size={40} />}
                  title={t('projects.cover.latest')}
                  subtitle={t('projects.cover.latestDetail')}
                  isChecked={selectedPhotoId === null}
                  onPress={() => onSelect(null)}
                />
              </Card>
            }
            ListFooterComponent={photosQuery.isError ? <ErrorState onRetry={loadNextPage} /> : null}
            renderItem={({ item, index }) => (
              <CoverOption
                photo={item}
                index={index}
                isChecked={item.id === selectedPhotoId}
                onPress={() => onSelect(item.id)}
              />
            )}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl - COVER_OPTION_PADDING },
  latestOption: { marginHorizontal: COVER_OPTION_PADDING, marginVertical: spacing.sm },
});
