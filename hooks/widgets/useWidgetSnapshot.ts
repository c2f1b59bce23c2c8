import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { type QueryState, useRecordQuery } from '@/hooks/useRecordQuery';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import type { WidgetSnapshot } from '@/models/widgetSnapshot';
import { buildWidgetSnapshot } from '@/services/widgets/buildWidgetSnapshot';
import { readWidgetJournal } from '@/services/widgets/readWidgetJournal';

export function useWidgetSnapshot(): QueryState<WidgetSnapshot> {
  const services = useServices();
  const formatter = useFormatter();
  const settings = useSettings((currentSettings) => currentSettings);
  const { lastProjectId } = settings;
  const { urlScheme } = services.widgetService;
  const query = useRecordQuery(['widgetJournal', lastProjectId], () =>
    readWidgetJournal(services, lastProjectId),
  );
  const journal = query.data;
  const snapshot = useMemo(
    () => journal && buildWidgetSnapshot({ journal, settings, formatter, urlScheme }),
    [journal, settings, formatter, urlScheme],
  );
  return { data: snapshot, isError: query.isError, refetch: query.refetch };
}
