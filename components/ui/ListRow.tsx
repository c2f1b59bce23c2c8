import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { useBarWidth } from '@/hooks/useBarWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Checkmark } from './Checkmark';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { LockBadge } from './LockBadge';

const MIN_WIDTH_FOR_TRAILING_VALUE = 360;

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, or below the title where that has no room. */
  value?: string;
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Limits `title` to this many lines. */
  titleLineCount?: number;
}

function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, value, icon, leading, titleLineCount } = props;
  const isNarrow = useBarWidth() < MIN_WIDTH_FOR_TRAILING_VALUE;
  const isStacked = useIsLargeText() || isNarrow;
  const valueText = value ? (
    <AppText variant="bodySmall" color="textTertiary" style={!isStacked && styles.trailingValue}>
      {value}
    </AppText>
  ) : null;

  return (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
    </>
  );
}

function getRowLabel({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. Pass null to show nothing. */
  trailing?: ReactNode;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  onPress,
  trailing,
  isLocked,
  style,
  ...content
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  if (!onPress) {
    return (
      <View style={[styles.row, style]}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }

  const label = getRowLabel(content);
  const indicator = isLocked ? (
    <LockBadge />
  ) : (
    <Icon name="chevron-forward" size={17} color="textTertiary" />
  );
  return (
    <AppPressable
      aria-label={isLocked ? t('common.proLabel', { label }) : label}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <RowContent {...content} />
      {trailing === undefined ? indicator : trailing}
    </AppPressable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  style,
  ...content
}: ChoiceRowProps): ReactNode {
  return (
    <AppPressable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.row, style]}
    >
      <RowContent {...content} />
      <Checkmark isChecked={isChecked} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
});
