import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { useDateRangeFormatter } from '@/hooks/stories/useDateRangeFormatter';
import { useTheme } from '@/hooks/theme/useTheme';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateAxis } from '@/models/dateAxis';
import { applyAlpha } from '@/utils/color';

import { Ticks } from './Ticks';

const MAJOR_TICK_HEIGHT = 12;
const MINOR_TICK_HEIGHT = 4;

interface AxisLabelProps {
  text: string;
  offset: number;
  width: number;
  color: ColorToken;
}

function AxisLabel({ text, offset, width, color }: AxisLabelProps): ReactNode {
  return (
    <View style={[styles.label, { left: offset - width / 2, width }]}>
      <AppText
        variant="captionMedium"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

export function AxisRuler({ axis }: { axis: DateAxis }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatDate } = useFormatter();
  const formatDateRange = useDateRangeFormatter();
  const { scale, labelWidth, todayOffset, majorTicks, minorTickOffsets } = axis;

  return (
    <View
      accessible
      role="img"
      aria-label={t('stories.axisLabel', { dateRange: formatDateRange(scale, 'spokenDateRange') })}
      style={[styles.ruler, { width: scale.width }]}
    >
      {majorTicks.map(
        ({ date, offset, labelStyle }) =>
          labelStyle && (
            <AxisLabel
              key={date}
              text={formatDate(date, labelStyle)}
              offset={offset}
              width={labelWidth}
              color={labelStyle === 'year' ? 'textPrimary' : 'textTertiary'}
            />
          ),
      )}
      <AxisLabel text={t('common.today')} offset={todayOffset} width={labelWidth} color="accent" />
      <Svg width={scale.width} height={MAJOR_TICK_HEIGHT}>
        <Ticks
          offsets={minorTickOffsets}
          top={MAJOR_TICK_HEIGHT - MINOR_TICK_HEIGHT}
          height={MINOR_TICK_HEIGHT}
          color={applyAlpha(palette.textTertiary, 0.5)}
        />
        <Ticks
          offsets={majorTicks.map(({ offset }) => offset)}
          top={0}
          height={MAJOR_TICK_HEIGHT}
          color={palette.textTertiary}
        />
        <Ticks offsets={[todayOffset]} top={0} height={MAJOR_TICK_HEIGHT} color={palette.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 44, alignSelf: 'center', justifyContent: 'flex-end' },
  label: { position: 'absolute', bottom: MAJOR_TICK_HEIGHT + spacing.xs },
});
