import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/palettes';
import type { TextVariant } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from './AppText';

interface StatisticProps {
  count: number;
  unit: 'entry' | 'photo' | 'day' | 'activeDay';
  countVariant?: TextVariant;
  unitVariant?: TextVariant;
  unitColor?: ColorToken;
  /** The unit is below the count unless this sets a row direction. */
  style?: StyleProp<ViewStyle>;
}

/** A serif number with its unit, which a screen reader announces as one phrase: "3 entries". */
export function Statistic({
  count,
  unit,
  countVariant = 'statistic',
  unitVariant = 'caption',
  unitColor = 'textTertiary',
  style,
}: StatisticProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View accessible aria-label={t(`common.${unit}Count`, { count })} style={style}>
      <AppText variant={countVariant}>{formatNumber(count)}</AppText>
      <AppText variant={unitVariant} color={unitColor}>
        {t(`common.units.${unit}`, { count })}
      </AppText>
    </View>
  );
}
