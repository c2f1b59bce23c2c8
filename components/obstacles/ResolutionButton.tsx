import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useToggleResolution } from '@/hooks/obstacles/useObstacleMutations';
import { useProGate } from '@/hooks/useProGate';
import type { Obstacle } from '@/models/records';

interface ResolutionButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  obstacle: Obstacle;
  onToggled?: () => void;
}

/** Resolve for an open obstacle, Reopen for a resolved one. Without Pro it renders nothing. */
export function ResolutionButton({
  obstacle,
  onToggled,
  ...buttonProps
}: ResolutionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = useProGate({ type: 'editObstacles' });
  const mutation = useToggleResolution();
  const action = obstacle.state === 'open' ? 'resolve' : 'reopen';

  if (isLocked) return null;
  return (
    <Button
      icon={action === 'resolve' ? 'checkmark' : undefined}
      label={t(`obstacles.${action}.action`)}
      aria-label={t(`obstacles.${action}.label`, { title: obstacle.title })}
      onPress={() => mutation.mutate(obstacle, { onSuccess: () => onToggled?.() })}
      {...buttonProps}
    />
  );
}
