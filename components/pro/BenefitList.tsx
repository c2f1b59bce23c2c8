import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { fonts, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

const BENEFITS = [
  { name: 'projects', icon: 'albums-outline' },
  { name: 'themes', icon: 'color-palette-outline' },
  { name: 'widgets', icon: 'grid-outline' },
  { name: 'summaries', icon: 'sparkles-outline' },
  { name: 'obstacles', icon: 'flag-outline' },
  { name: 'future', icon: 'gift-outline' },
] as const;

export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }): ReactNode {
  const { summaryService } = useServices();
  const benefits = summaryService ? BENEFITS : BENEFITS.filter(({ name }) => name !== 'summaries');
  return (
    <Card style={[styles.card, isUnlocked && styles.unlockedCard]}>
      {benefits.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} color="accent" />
          <AppText color="textSecondary" style={styles.text}>
            <Trans
              i18nKey={`pro.benefits.${name}`}
              components={{ strong: <AppText style={styles.emphasis} /> }}
            />
          </AppText>
          {isUnlocked && <Icon name="checkmark-circle" size={18} color="success" />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md },
  unlockedCard: { gap: spacing.lg, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  emphasis: { fontFamily: fonts.sansSemiBold },
});
