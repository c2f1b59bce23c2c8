import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { MAX_SUMMARY_INPUT_LENGTH, MAX_SUMMARY_TEXT_COUNT } from '@/models/summaryRequest';

interface ConsentTermsProps extends PropsWithChildren {
  title: string;
  providerName: string;
}

/** Sheet content that says what is sent and to whom. The children are its buttons. */
export function ConsentTerms({ title, providerName, children }: ConsentTermsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetBody>
        <View style={styles.heading}>
          <IconTile icon="sparkles" size={56} />
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText color="textSecondary">{t('summaries.consent.message', { providerName })}</AppText>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('summaries.consent.text')}
            subtitle={t('summaries.consent.textDetail', {
              entryCount: MAX_SUMMARY_TEXT_COUNT,
              characterCount: MAX_SUMMARY_INPUT_LENGTH,
            })}
          />
          <ListRow
            icon="eye-off-outline"
            title={t('summaries.consent.photos')}
            subtitle={t('summaries.consent.photosDetail')}
          />
          <ListRow
            icon="hand-left-outline"
            title={t('summaries.consent.timing')}
            subtitle={t('summaries.consent.timingDetail')}
          />
        </RowGroup>
      </SheetBody>
      <SheetFooter>{children}</SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
});
