import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useEntries } from '@/hooks/journalQueries';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { EntryDetail, EntryOrder } from '@/models/entry';

interface AdjacentEntryButtonProps {
  entry: EntryDetail;
  direction: 'previous' | 'next';
  icon: IconName;
  onSelectEntry: (entryId: string) => void;
}

function AdjacentEntryButton({
  entry,
  direction,
  icon,
  onSelectEntry,
}: AdjacentEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { id, projectId, localDate, occurredAt } = entry;
  const { data, isPending } = useEntries({
    projectId,
    order: direction === 'previous' ? 'newestFirst' : 'oldestFirst',
    after: { id, localDate, occurredAt },
    limit: 1,
  });
  const adjacentEntry = data?.[0];

  function selectAdjacentEntry(): void {
    if (!adjacentEntry) return;
    playHaptic('selection');
    onSelectEntry(adjacentEntry.id);
  }

  return (
    <IconButton
      icon={icon}
      label={t(`entry.${direction}`)}
      disabled={!isPending && !adjacentEntry}
      onPress={selectAdjacentEntry}
    />
  );
}

interface EntryPagerProps {
  entry: EntryDetail;
  /** The order of a list beside the entry. With it, the arrows point up and down that list. */
  listOrder?: EntryOrder;
  onSelectEntry: (entryId: string) => void;
}

/** Selects the previous (older) or next (newer) entry of the same project. */
export function EntryPager({ listOrder, ...buttonProps }: EntryPagerProps): ReactNode {
  const styles = useStyles();
  const isReversed = listOrder === 'newestFirst';
  return (
    <View style={styles.pager}>
      <AdjacentEntryButton
        direction={isReversed ? 'next' : 'previous'}
        icon={listOrder ? 'chevron-up' : 'chevron-back'}
        {...buttonProps}
      />
      <AdjacentEntryButton
        direction={isReversed ? 'previous' : 'next'}
        icon={listOrder ? 'chevron-down' : 'chevron-forward'}
        {...buttonProps}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  pager: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
