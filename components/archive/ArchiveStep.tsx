import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ArchiveStepProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message: string;
  buttons: ReactNode;
}

/** One state of the export or restore sheet. */
export function ArchiveStep({
  icon,
  title,
  message,
  buttons,
  children,
}: ArchiveStepProps): ReactNode {
  // A step replaces the previous one inside an open sheet, which a screen reader does not notice.
  useAnnouncement(title);

  return (
    <>
      <SheetBody>
        {icon && <IconTile icon={icon} size={52} />}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </SheetBody>
      <SheetFooter>{buttons}</SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
