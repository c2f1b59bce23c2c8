import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  Platform,
  type LayoutRectangle,
  ScrollView,
  View,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

// VoiceOver announces tabs only inside a tab bar, which is a role that Android rejects.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const UNDERLINE_INSET = spacing.sm;
const UNDERLINE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; isLocked?: boolean }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

function Underline({ x, width }: LayoutRectangle): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    width: withTiming(width - 2 * UNDERLINE_INSET, UNDERLINE_TIMING),
    transform: [{ translateX: withTiming(x + UNDERLINE_INSET, UNDERLINE_TIMING) }],
  }));
  return <Animated.View style={[styles.underline, positionStyle]} />;
}

export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactNode {
  const { t } = useTranslation();
  const { isAnimated } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const [layouts, setLayouts] = useState<Partial<Record<Key, LayoutRectangle>>>({});
  const selectedLayout: LayoutRectangle | undefined = layouts[selectedKey];
  const unselectedColor = isAnimated ? 'textSecondary' : 'textTertiary';

  return (
    <View>
      <View style={styles.baseline} />
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
          {tabs.map(({ key, label, isLocked }) => (
            <AppPressable
              key={key}
              role="tab"
              aria-label={isLocked ? t('common.proLabel', { label }) : label}
              aria-selected={key === selectedKey}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((previousLayouts) => ({ ...previousLayouts, [key]: layout }))
              }
              onPress={() => {
                playHaptic('selection');
                onSelect(key);
              }}
              style={styles.tab}
            >
              <AppText
                variant="tab"
                color={key === selectedKey ? 'accent' : unselectedColor}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={fontScale > 1 && styles.condensedLabel}
              >
                {label}
              </AppText>
              {isLocked && <Icon name="lock-closed" size={11} color={unselectedColor} />}
            </AppPressable>
          ))}
          {selectedLayout && <Underline {...selectedLayout} />}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.border,
  },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  tabs: { flexGrow: 1, maxWidth: sizes.contentWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
  },
  // Four enlarged labels fit a 320 pt screen only without their letter spacing.
  condensedLabel: { letterSpacing: 0 },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${applyAlpha(palette.accent, 0.7)}`,
  },
}));
