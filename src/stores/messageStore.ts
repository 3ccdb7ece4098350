import { createStore, type StoreApi } from 'zustand';

import { describeErrorCode, type ErrorCode, getErrorCode } from '@/lib/errors/describeError';

const MESSAGE_DURATION_MS = 5000;

export interface Message {
  id: number;
  text: string;
}

/** The snackbar. A new message replaces the current one. */
export interface MessageStore extends StoreApi<{ message: Message | null }> {
  showMessage(text: string): void;
  showErrorCode(errorCode: ErrorCode): void;
  showError(error: unknown): void;
  dismissMessage(): void;
}

export function createMessageStore(): MessageStore {
  const store = createStore<{ message: Message | null }>(() => ({ message: null }));
  let messageCount = 0;
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;

  function dismissMessage(): void {
    store.setState({ message: null });
  }

  function showMessage(text: string): void {
    messageCount += 1;
    store.setState({ message: { id: messageCount, text } });
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismissMessage, MESSAGE_DURATION_MS);
  }

  function showErrorCode(errorCode: ErrorCode): void {
    const { title, advice } = describeErrorCode(errorCode);
    showMessage(`${title}. ${advice}`);
  }

  return {
    ...store,
    showMessage,
    showErrorCode,
    showError: (error) => showErrorCode(getErrorCode(error)),
    dismissMessage,
  };
}
