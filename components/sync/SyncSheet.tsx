import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { spacing } from '@/constants/theme';
import type { SyncDescription } from '@/hooks/sync/describeSyncStatus';
import { getCloudTerms } from '@/hooks/sync/getCloudTerms';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SyncState, SyncStatus } from '@/models/sync';

import { SyncActions } from './SyncActions';
import { SyncDetails } from './SyncDetails';
import { SyncDiagram } from './SyncDiagram';

/** The details do not describe the account that these states ask about. */
const QUESTION_STATES: SyncState[] = ['consentRequired', 'differentAccount', 'accountDeclined'];

interface SyncSheetProps {
  isOpen: boolean;
  status: SyncStatus;
  description: SyncDescription;
  onClose: () => void;
}

export function SyncSheet({ isOpen, status, description, onClose }: SyncSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cloud, privacy } = getCloudTerms();
  useAnnouncement(isOpen ? description.headline : null);

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={t('sync.title', { cloud })} />
      <SheetBody>
        <SyncDiagram status={status} />
        <View accessible style={styles.text}>
          <AppText variant="heading" align="center">
            {description.headline}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {description.message}
          </AppText>
        </View>
        {!QUESTION_STATES.includes(status.state) && (
          <SyncDetails status={status} progressLabel={description.summary} />
        )}
        <View style={styles.privacy}>
          <Icon name="lock-closed-outline" size={16} color="textTertiary" />
          <AppText variant="caption" color="textTertiary" style={styles.privacyText}>
            {privacy}
          </AppText>
        </View>
      </SheetBody>
      <SheetFooter>
        <SyncActions state={status.state} />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  privacy: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  privacyText: { flex: 1 },
});
