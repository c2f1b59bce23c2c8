import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LockBadge } from '@/components/ui/LockBadge';
import { useObstacles } from '@/hooks/obstacles/useObstacles';
import { useProGate } from '@/hooks/useProGate';
import type { Obstacle } from '@/models/records';
import type { DraftSession } from '@/services/editor/draftSession';

interface DraftObstacleControlProps {
  session: DraftSession;
  /** Without Pro, it is called after a purchase. */
  onPress: () => void;
}

/** Returns the draft's obstacles, without those that were deleted after they were linked. */
function useDraftObstacles(session: DraftSession): Obstacle[] {
  const projectId = useStore(session.store, ({ draft }) => draft.projectId);
  const obstacleIds = useStore(session.store, ({ draft }) => draft.content.obstacleIds);
  const { data: obstacles = [] } = useObstacles({ projectId });
  return obstacles.filter(({ id }) => obstacleIds.includes(id));
}

export function DraftObstacleRow({ session, onPress }: DraftObstacleControlProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runOrUpgrade } = useProGate({ type: 'editObstacles' });
  const titles = useDraftObstacles(session).map(({ title }) => title);
  const count = titles.length;
  return (
    <Card>
      <ListRow
        icon={count > 0 ? 'flag' : 'flag-outline'}
        title={count > 0 ? titles.join(' · ') : t('obstacles.picker.link')}
        titleLineCount={2}
        subtitle={count > 0 ? t('obstacles.picker.linkedCount', { count }) : undefined}
        isLocked={isLocked}
        onPress={() => runOrUpgrade(onPress)}
      />
    </Card>
  );
}

export function DraftObstacleChip({ session, onPress }: DraftObstacleControlProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runOrUpgrade } = useProGate({ type: 'editObstacles' });
  const count = useDraftObstacles(session).length;
  const label =
    count > 0 ? t('obstacles.picker.linkedCount', { count }) : t('obstacles.picker.chip');
  return (
    <Chip
      label={label}
      aria-label={isLocked ? t('common.proLabel', { label }) : label}
      isSelected={count > 0}
      leading={<Icon name={count > 0 ? 'flag' : 'flag-outline'} size={15} color="accent" />}
      trailing={isLocked && <LockBadge />}
      onPress={() => runOrUpgrade(onPress)}
    />
  );
}
