import { expect } from './preview';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

/** Of several buttons with this name, the last is on the frontmost screen or sheet. */
export function pressButton(page, name) {
  return getButton(page, name).last().click();
}

export async function openSheet(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
}

export async function closeSheet(page, buttonName = 'Close') {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}
