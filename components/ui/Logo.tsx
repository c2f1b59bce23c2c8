import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/theme/useTheme';

export function Logo({ size }: { size: number }): ReactNode {
  const { accent } = useTheme().palette;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="110 120 800 800">
      <Path d="M426 476 716 404 900 838H400z" fill={accent} opacity={0.4} />
      <Path
        d="M240 800 176 420 496 214M160 810h160"
        fill="none"
        stroke={accent}
        strokeWidth={58}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M-184 0C-176-90-118-142-58-160v-42q0-28 28-28h60q28 0 28 28v42C118-142 176-90 184 0Z"
        transform="translate(563 400) rotate(-14)"
        fill={accent}
      />
    </Svg>
  );
}
