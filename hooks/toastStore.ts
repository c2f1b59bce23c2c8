import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/locales/i18n';
import { getErrorCode } from '@/models/errors';

import { playHaptic } from './playHaptic';

interface Toast {
  message: string;
  tone?: 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** `revertChange` may return a promise. Its failure is reported in another toast. */
export function showUndoToast(message: string, revertChange: () => unknown): void {
  async function handleUndo(): Promise<void> {
    try {
      await revertChange();
    } catch (error) {
      showErrorToast(error);
    }
  }
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: handleUndo } });
}
