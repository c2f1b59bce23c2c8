import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '@/test/support/renderApp';

/** Presses a button, then waits for the query and the request that it may start. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
  await advanceTime();
}
