import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { DraftSession } from '@/services/editor/draftSession';

/** Stores the draft without delay in the background, where timers stop, and on unmounting. */
export function useBackgroundAutosave(session: DraftSession): void {
  const { deviceStatus } = useServices();

  useEffect(() => {
    function flushInBackground(): void {
      if (!deviceStatus.getState().isForeground) void session.flushChanges();
    }
    const unsubscribeFromDevice = deviceStatus.subscribe(flushInBackground);
    // The last keystroke or photo can arrive after the app has left the foreground.
    const unsubscribeFromDraft = session.store.subscribe((state, previousState) => {
      if (state.draft !== previousState.draft) flushInBackground();
    });
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromDraft();
      void session.flushChanges();
    };
  }, [deviceStatus, session]);
}
