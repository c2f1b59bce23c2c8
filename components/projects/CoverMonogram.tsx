import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { fixedColors } from '@/constants/palettes';
import { getInitial } from '@/utils/text';

const SIZE = 92;

/** The initial of `name` inside a center mark. */
export function CoverMonogram({ name }: { name: string }): ReactNode {
  return (
    <View style={styles.monogram}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={fixedColors.onPhoto} strokeOpacity={0.62}>
          <Circle cx={46} cy={46} r={36} />
          <Path d="M46 0v15M46 77v15M0 46h15M77 46h15" />
        </G>
      </Svg>
      <AppText variant="display" allowFontScaling={false} style={styles.initial}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  initial: { fontSize: 42, lineHeight: 52, paddingRight: 0, color: fixedColors.onPhoto },
});
