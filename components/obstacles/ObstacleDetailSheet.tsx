import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EntryRow } from '@/components/ui/EntryRow';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { UserText } from '@/components/ui/UserText';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { useDurationFormatter } from '@/hooks/obstacles/useDurationFormatter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useProGate } from '@/hooks/useProGate';
import { toLocalDate } from '@/models/localDate';
import type { ObstacleOverview } from '@/models/obstacle';

import { EntryRowGroup } from './EntryRowGroup';
import { ObstacleIcon } from './ObstacleIcon';
import { ResolutionButton } from './ResolutionButton';

interface ObstacleDetailSheetProps {
  obstacle: ObstacleOverview;
  /** The button beside Resolve or Reopen. Without Pro, neither is shown. */
  secondaryAction: Pick<ButtonProps, 'icon' | 'label' | 'aria-label' | 'onPress'>;
  onPressEntry: (entryId: string) => void;
  onClose: () => void;
}

export function ObstacleDetailSheet({
  obstacle,
  secondaryAction,
  onPressEntry,
  onClose,
}: ObstacleDetailSheetProps): ReactNode {
  const { title, detail, state, openedAt, linkedEntries } = obstacle;
  const { t } = useTranslation();
  const { today, formatDate, formatRelativeDate, formatNumber } = useFormatter();
  const formatDuration = useDurationFormatter();
  const { isLocked } = useProGate({ type: 'editObstacles' });
  const openedDate = toLocalDate(openedAt);
  const dates = compact([
    openedDate < today && t('obstacles.openedOn', { date: formatDate(openedDate, 'short') }),
    formatDuration(obstacle),
  ]);
  useAnnouncement(title);

  // The title is in the body because SheetHeader would truncate a long one.
  return (
    <Sheet isOpen onClose={onClose}>
      <View style={styles.header}>
        <ObstacleIcon state={state} size={16} />
        <AppText
          variant="label"
          color="accent"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.flexible}
        >
          {t(`obstacles.states.${state}`)}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <SheetBody style={styles.body}>
        <View style={styles.title}>
          <UserText role="heading" variant="title">
            {title}
          </UserText>
          <AppText variant="caption" color="textTertiary">
            {dates.join('\n')}
          </AppText>
        </View>
        {detail ? (
          <UserText selectable color="textSecondary">
            {detail}
          </UserText>
        ) : null}
        {linkedEntries.length > 0 && (
          <View>
            <SectionHeading
              label={t('obstacles.linkedEntries')}
              detail={formatNumber(linkedEntries.length)}
            />
            <EntryRowGroup
              entryIds={linkedEntries.map(({ id }) => id)}
              renderRow={(entry) => (
                <EntryRow
                  entry={entry}
                  caption={formatRelativeDate(entry.localDate, 'short')}
                  onPress={() => onPressEntry(entry.id)}
                />
              )}
            />
          </View>
        )}
      </SheetBody>
      {!isLocked && (
        <SheetFooter>
          <View style={styles.actions}>
            <Button variant="secondary" {...secondaryAction} style={styles.flexible} />
            <ResolutionButton obstacle={obstacle} onToggled={onClose} style={styles.flexible} />
          </View>
        </SheetFooter>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  body: { paddingTop: 0 },
  title: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
