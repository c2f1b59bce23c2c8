import { act, renderRouter } from 'expo-router/testing-library';

import { hideToast } from '@/hooks/toastStore';
import { PlatformComponentsContext } from '@/hooks/usePlatformComponents';
import { ServicesContext } from '@/hooks/useServices';
import { NativeEditorView } from '@/platform/editor/NativeEditorView';

import { FakeDatePicker } from './fakes/FakeDatePicker';

const components = { EditorView: NativeEditorView, DatePicker: FakeDatePicker };

/** Advances the fake timers, and lets promises and React finish the work that they start. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `initialUrl` and waits for start-up. It enables fake timers. */
export async function renderApp(services, initialUrl = '/') {
  hideToast();
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <PlatformComponentsContext value={components}>{children}</PlatformComponentsContext>
      </ServicesContext>
    ),
  });
  // The first step opens the database, and the second loads the screen's queries.
  await advanceTime();
  await advanceTime();
  return result;
}
