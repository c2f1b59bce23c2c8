import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Sheet } from './Sheet';
import { SheetBody } from './SheetBody';
import { SheetFooter } from './SheetFooter';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** A thumbnail or an icon tile above the title. */
  illustration?: ReactNode;
  confirmLabel: string;
  confirmIcon?: IconName;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel: string;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  useAnnouncement(props.isOpen ? props.title : null);

  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <SheetBody>
        {props.illustration}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {props.title}
          </AppText>
          <AppText color="textSecondary">{props.message}</AppText>
        </View>
      </SheetBody>
      <SheetFooter>
        <Button
          variant={props.confirmVariant ?? 'danger'}
          label={props.confirmLabel}
          icon={props.confirmIcon}
          isLoading={props.isPending}
          onPress={() => props.onConfirm()}
        />
        <Button variant="secondary" label={props.cancelLabel} onPress={() => props.onClose()} />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
