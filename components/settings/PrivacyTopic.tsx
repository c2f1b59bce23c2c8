import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import type privacyText from '@/locales/en/privacy.json';

interface PrivacyTopicProps {
  topic: keyof typeof privacyText.topics;
  icon: IconName;
}

export function PrivacyTopic({ topic, icon }: PrivacyTopicProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyMedium">{t(`privacy.topics.${topic}.title`)}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t(`privacy.topics.${topic}.text`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
