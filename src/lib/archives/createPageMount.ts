import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '@/lib/storage/createId';

import type { ArchiveEngineHost, EngineListener } from './ArchiveEngineHost';

export interface MountedPage {
  /** A React key, so that a page which replaces another gets a new view. */
  key: string;
  listener: EngineListener;
}

/** Connects a host to the component that renders its page. */
export interface PageMount {
  /** The page to render, or null while the engine is not needed. */
  store: StoreApi<MountedPage | null>;
  start: ArchiveEngineHost['start'];
}

export function createPageMount(postMessage: (message: string) => void): PageMount {
  const store = createStore<MountedPage | null>(() => null);
  return {
    store,
    start(listener) {
      store.setState({ key: createId(), listener }, true);
      return { postMessage, close: () => store.setState(null, true) };
    },
  };
}
