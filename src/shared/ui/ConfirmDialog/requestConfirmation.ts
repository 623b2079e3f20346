import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { createTranslator, getLanguage } from '~/shared/i18n';

import { messages } from '../locales';

interface ConfirmOptions {
  title: string;
  /** Names the effect of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({
  request: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmStore.getState();
  useConfirmStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Shows a dialog and resolves with the answer. An earlier unanswered call resolves with false. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  const t = createTranslator(messages, getLanguage());
  return requestConfirmation({
    title: t('discardTitle'),
    message: t('discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    isDestructive: true,
  });
}
