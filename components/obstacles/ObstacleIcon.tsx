import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { Obstacle } from '@/models/records';

interface ObstacleIconProps {
  state: Obstacle['state'];
  size?: number;
}

export function ObstacleIcon({ state, size }: ObstacleIconProps): ReactNode {
  return state === 'open' ? (
    <Icon name="flag" size={size} color="danger" />
  ) : (
    <Icon name="checkmark-circle" size={size} color="success" />
  );
}
