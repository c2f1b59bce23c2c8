import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { getEntryLabel } from '@/locales/getEntryLabel';
import type { Draft } from '@/models/draft';
import { getNoteExcerpt } from '@/models/note';
import { applyAlpha } from '@/utils/color';
import { getDraftPath } from '@/utils/routes';

import { TimelineRow } from './TimelineRow';

export function DraftRow({ draft, isFirst }: { draft: Draft; isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { note, photos } = draft.content;
  const excerpt = useMemo(() => getNoteExcerpt(note), [note]);
  const text = getEntryLabel({ ...excerpt, photoIds: photos.map(({ id }) => id) });
  const kind = draft.entryId ? t('timeline.unsavedEdit') : t('timeline.draft');

  return (
    <TimelineRow node="outlined" isDashed isFirst={isFirst}>
      <Card
        aria-label={t('timeline.draftLabel', { kind, text })}
        onPress={() => router.push(getDraftPath(draft.id))}
        style={styles.card}
      >
        <AppText variant="label" color="accent" style={styles.kind}>
          {kind}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </Card>
    </TimelineRow>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.container,
    borderStyle: 'dashed',
    borderColor: applyAlpha(palette.accent, 0.5),
  },
  kind: { maxWidth: '50%' },
  text: { flex: 1 },
}));
