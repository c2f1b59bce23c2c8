import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface TicksProps {
  offsets: number[];
  top: number;
  height: number;
  color: string;
  width?: number;
}

/** Vertical lines as one SVG path, so that a tick costs no native view. */
export function Ticks({ offsets, top, height, color, width = 1 }: TicksProps): ReactNode {
  const path = offsets.map((offset) => `M${offset.toFixed(1)} ${top}v${height}`).join('');
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" />;
}
