import { createStore, type StoreApi } from 'zustand';

import { describeErrorCode, type ErrorCode, getErrorCode } from '@/lib/errors/describeError';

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

  function showMessage(text: string): void {
    messageCount += 1;
    store.setState({ message: { id: messageCount, text } });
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
    dismissMessage: () => store.setState({ message: null }),
  };
}
