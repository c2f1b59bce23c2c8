import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DiscardChangesSheet } from '@/components/ui/sheet/DiscardChangesSheet';
import { sizes, spacing } from '@/constants/theme';
import type { DiscardGuard } from '@/hooks/projects/useDiscardGuard';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContentPadding } from '@/hooks/useContentPadding';

/** Keeps the focused field and the error message below it clear of the Save button. */
const KEYBOARD_CLEARANCE = sizes.actionBarClearance + spacing.xxxl;

interface ProjectEditorLayoutProps extends PropsWithChildren {
  title: string;
  discardGuard: DiscardGuard;
  isSaving: boolean;
  onSave: () => void;
}

/** The header, the scrolling fields and a Save button that stays above the keyboard. */
export function ProjectEditorLayout({
  title,
  discardGuard,
  isSaving,
  onSave,
  children,
}: ProjectEditorLayoutProps): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const bottomInset = useBottomInset();

  return (
    <>
      <ScreenHeader title={title} backIcon="close" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[padding, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset - spacing.md }}
        style={[styles.footer, { height: bottomInset + sizes.button }]}
      >
        <ActionBar>
          <Button label={t('common.save')} isLoading={isSaving} onPress={() => onSave()} />
        </ActionBar>
      </KeyboardStickyView>
      <DiscardChangesSheet
        isOpen={discardGuard.isConfirming}
        onDiscard={discardGuard.confirmDiscard}
        onClose={discardGuard.cancelDiscard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingTop: spacing.sm },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
