import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { fixedColors } from '@/constants/palettes';

const CELL_SIZE = 18;

/** Fills its parent with blueprint paper. */
export function BlueprintGrid(): ReactNode {
  const patternId = useId();
  return (
    <LinearGradient colors={fixedColors.blueprintGradient} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 ${CELL_SIZE / 2}h${CELL_SIZE}M${CELL_SIZE / 2} 0v${CELL_SIZE}`}
              stroke={fixedColors.onPhoto}
              strokeOpacity={0.09}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </LinearGradient>
  );
}
