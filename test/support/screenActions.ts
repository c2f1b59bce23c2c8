import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Waits for a control's action, and then for the queries that the action invalidates. */
async function waitForAction() {
  await advanceTime();
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForAction();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Both presses arrive before any promise settles. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForAction();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function setDeviceState({ deviceStatus }, changes) {
  act(() => deviceStatus.setState(changes));
  await advanceTime();
}
