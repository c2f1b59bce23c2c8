import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Waits for the control's action, and then for the queries that the action invalidates. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function setDeviceState({ deviceStatus }, changes) {
  act(() => deviceStatus.setState(changes));
  await advanceTime();
}
