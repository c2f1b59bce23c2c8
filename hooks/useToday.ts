import { differenceInMilliseconds, startOfTomorrow } from 'date-fns';
import { useCallback, useSyncExternalStore } from 'react';

import { type LocalDate, toLocalDate } from '@/models/localDate';

import { useServices } from './useServices';

/** Returns the device's date. It updates at midnight and on return from the background. */
export function useToday(): LocalDate {
  const { deviceStatus } = useServices();

  const subscribeToDate = useCallback(
    (notifyChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleMidnightUpdate(): void {
        timer = setTimeout(
          () => {
            notifyChange();
            scheduleMidnightUpdate();
          },
          differenceInMilliseconds(startOfTomorrow(), Date.now()),
        );
      }
      scheduleMidnightUpdate();
      // Timers pause in the background, and the time zone may change there.
      const unsubscribe = deviceStatus.subscribe(() => {
        notifyChange();
        clearTimeout(timer);
        scheduleMidnightUpdate();
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [deviceStatus],
  );

  return useSyncExternalStore(subscribeToDate, () => toLocalDate(Date.now()));
}
