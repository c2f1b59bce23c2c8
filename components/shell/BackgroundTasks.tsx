import { useEntitlementRefresh } from '@/hooks/pro/useEntitlementRefresh';
import { useAutomaticSync } from '@/hooks/sync/useAutomaticSync';
import { useMaintenance } from '@/hooks/useMaintenance';
import { useWidgetRefresh } from '@/hooks/widgets/useWidgetRefresh';

/** Runs the work that belongs to no screen. As a leaf, its updates render nothing else. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  useAutomaticSync();
  useMaintenance();
  useWidgetRefresh();
  return null;
}
