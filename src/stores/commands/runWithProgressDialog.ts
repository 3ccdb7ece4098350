import { createStore } from 'zustand';

import type { FileItem } from '@/lib/files/FileItem';

import type { OverlayStore } from '../overlayStore';

interface TaskContext {
  signal: AbortSignal;
  onProgress(doneByteCount: number): void;
}

/** Shows a dialog while `runTask` runs. Closing the dialog aborts the task, and the result is then null. */
export async function runWithProgressDialog<Result>(
  overlays: OverlayStore,
  { title, item }: { title: string; item: FileItem },
  runTask: (context: TaskContext) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const { signal } = controller;
  const doneByteCount = createStore<number | null>(() => null);
  overlays.openOverlay({ kind: 'progress', title, item, doneByteCount });
  const unsubscribe = overlays.subscribe(() => controller.abort());

  try {
    return await runTask({ signal, onProgress: (byteCount) => doneByteCount.setState(byteCount) });
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    unsubscribe();
    if (!signal.aborted) overlays.closeOverlay();
  }
}
