import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { openStorePage } from '@/hooks/pro/openStorePage';
import { useServices } from '@/hooks/useServices';
import { paths } from '@/utils/routes';

function LegalLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <AppPressable role="link" onPress={onPress} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.linkLabel}>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** Belongs in the footer at every size, so that Buy is never visible without it. */
export function RenewalTerms({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.terms}
    >
      {text}
    </AppText>
  );
}

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const { termsUrl } = useServices().purchaseService;
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('pro.freeTier')}
      </AppText>
      <View style={styles.links}>
        <LegalLink label={t('pro.termsOfUse')} onPress={() => openStorePage(termsUrl)} />
        <LegalLink label={t('pro.privacyPolicy')} onPress={() => router.push(paths.privacy)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { maxWidth: 330, alignSelf: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
