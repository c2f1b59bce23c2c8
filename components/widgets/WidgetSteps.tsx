import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';

const STEPS = ['open', 'browse', 'add'] as const;

export function WidgetSteps(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <Section label={t('widgets.steps.label')}>
      {STEPS.map((step, stepIndex) => (
        <ListRow
          key={step}
          title={t(`widgets.steps.${platform}.${step}`)}
          leading={
            <View style={styles.badge}>
              <AppText
                variant="heading"
                color="accent"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.number}
              >
                {formatNumber(stepIndex + 1)}
              </AppText>
            </View>
          }
        />
      ))}
    </Section>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.accentMuted,
  },
  number: { paddingRight: 0 },
}));
