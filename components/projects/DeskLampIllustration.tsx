import { range } from 'es-toolkit';
import { type ReactNode, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { fixedColors } from '@/constants/palettes';
import { useTheme } from '@/hooks/theme/useTheme';

const RULER_TICKS = range(15, 380, 10)
  .map((x) => `M${x} 253v${x % 50 === 45 ? 13 : 6}`)
  .join('');

/** A desk lamp over an open notebook, in the colors of the active theme. */
export function DeskLampIllustration({ height }: { height: number }): ReactNode {
  const { palette, colorScheme } = useTheme();
  const id = useId();
  const { accent } = palette;
  // The light palette's accent is too dark to read as light.
  const lightColor = colorScheme === 'light' ? palette.heatmap[1] : accent;

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="10 0 380 290"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Defs>
        <LinearGradient id={`${id}beam`} x1="0.35" y1="0" x2="0.55" y2="1">
          <Stop offset="0" stopColor={lightColor} stopOpacity={0.66} />
          <Stop offset="1" stopColor={lightColor} stopOpacity={0.08} />
        </LinearGradient>
        <LinearGradient id={`${id}ruler`} gradientUnits="userSpaceOnUse" x1="10" x2="380">
          <Stop offset="0" stopColor={accent} stopOpacity={0} />
          <Stop offset="0.62" stopColor={accent} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0" stopColor={lightColor} stopOpacity={0.2} />
          <Stop offset="1" stopColor={lightColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={230} cy={145} rx={160} ry={145} fill={`url(#${id}glow)`} />
      <Path d="M181 103 257 81 338 252H150z" fill={`url(#${id}beam)`} />
      <G stroke={accent} strokeWidth={1.5} fill={palette.surfaceRaised}>
        <Path d="M98 236 62 112l9-3 36 124zM64 106 190 42l4 9L68 115z" />
        <Circle cx={66} cy={110} r={10} />
        <Circle cx={66} cy={110} r={3} />
        <Circle cx={102} cy={234} r={8} />
        <Path d="M68 252v-4a9 9 0 0 1 9-9h50a9 9 0 0 1 9 9v4z" />
        <G transform="translate(219 91) rotate(-16)">
          <Circle r={14} fill={fixedColors.onPhoto} stroke="none" />
          <Path d="M-44 0C-42-20-30-34-13-39v-13a5 5 0 0 1 5-5h16a5 5 0 0 1 5 5v13C30-34 42-20 44 0zM-13-39h26" />
        </G>
      </G>
      <Path
        d="M242 247c-16-8-36-8-58-3l12-30c17-5 33-4 46 4 13-8 29-9 46-4l12 30c-22-5-42-5-58 3zM242 218v29"
        fill={fixedColors.onPhoto}
        fillOpacity={0.92}
        stroke={accent}
      />
      <Path d="M180 249c24-5 44-4 62 2 18-6 38-7 62-2" stroke={accent} strokeWidth={2} />
      <Path d={`M10 252.5h370${RULER_TICKS}`} stroke={`url(#${id}ruler)`} strokeWidth={1.2} />
    </Svg>
  );
}
