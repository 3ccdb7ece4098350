import { createStore, type StoreApi } from 'zustand';

import type { Comparison, ComparisonEntry, Side } from '@/lib/compare/Comparison';
import type { Connection } from '@/lib/connections/Connection';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import type { TransferRequest } from '@/lib/jobs/JobRequest';

import type { ItemSelection } from './ItemSelection';
import type { PaneId } from './PaneState';

/** The props of each dialog, sheet and drawer, by kind. */
export interface OverlayProps {
  locations: { paneId: PaneId };
  connection: { connection: Connection; paneId: PaneId };
  transfer: {
    selection: ItemSelection;
    destination: DirectoryLocation;
    operations: TransferRequest['op'][];
    onStarted(): void;
  };
  delete: { selection: ItemSelection; isPermanent: boolean };
  newDirectory: { paneId: PaneId };
  rename: { selection: ItemSelection };
  batchRename: { selection: ItemSelection };
  zip: { selection: ItemSelection };
  extract: { archive: FileItem };
  password: { archive: FileItem; wasRejected: boolean; onSubmit(password: string): void };
  details: { selection: ItemSelection };
  jobDetails: { jobId: string };
  progress: {
    title: string;
    item: FileItem;
    /** Null while the progress is unknown. */
    doneByteCount: StoreApi<number | null>;
  };
  confirmation: { title: string; message: string; confirmLabel: string; onConfirm(): void };
  compareCopy: { comparison: Comparison; entries: ComparisonEntry[]; sourceSide: Side; onStarted(): void };
  license: { name: string; text: string };
  theme: object;
  retention: object;
}

export type Overlay = {
  [Kind in keyof OverlayProps]: { kind: Kind } & OverlayProps[Kind];
}[keyof OverlayProps];

interface OverlayState {
  /** Stays set after closing, while the overlay animates out. */
  overlay: Overlay | null;
  isOpen: boolean;
  /** Differs for each opened overlay. */
  overlayKey: number;
}

/** One overlay shows at a time. Opening another replaces it. */
export interface OverlayStore extends StoreApi<OverlayState> {
  openOverlay(overlay: Overlay): void;
  closeOverlay(): void;
  /** Closes the overlay and runs its action. The second press of a double tap finds it closed, and does nothing. */
  confirmOverlay(runAction: () => void): void;
  discardClosedOverlay(): void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({ overlay: null, isOpen: false, overlayKey: 0 }));

  return {
    ...store,
    openOverlay: (overlay) =>
      store.setState(({ overlayKey }) => ({ overlay, isOpen: true, overlayKey: overlayKey + 1 })),
    closeOverlay: () => store.setState({ isOpen: false }),
    confirmOverlay(runAction) {
      if (!store.getState().isOpen) return;
      store.setState({ isOpen: false });
      runAction();
    },
    discardClosedOverlay() {
      if (!store.getState().isOpen) store.setState({ overlay: null });
    },
  };
}
