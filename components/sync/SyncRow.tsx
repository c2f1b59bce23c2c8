import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { getSyncAppearance } from './getSyncAppearance';
import { SyncBadge } from './SyncBadge';
import { SyncSheet } from './SyncSheet';

/** The Settings row that shows the sync status and opens its details. */
export function SyncRow(): ReactNode {
  const { status, description } = useSyncStatus();
  const { icon, badge } = getSyncAppearance(status);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={description.title}
        subtitle={description.summary}
        // Only Turn on sync has a chevron, which would wrap the longer status titles.
        trailing={
          status.state === 'consentRequired' ? undefined : badge && <SyncBadge kind={badge} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <SyncSheet
        isOpen={isSheetOpen}
        status={status}
        description={description}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
