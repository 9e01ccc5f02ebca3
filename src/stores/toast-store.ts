import { create } from 'zustand';

import { useDisplayStore } from './display-store';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Tells the user that a change was not stored. Pass it to `catch` on every write. */
export function reportSaveFailure(): void {
  showToast({ message: useDisplayStore.getState().formatter.t('common.saveFailed') });
}
