import type { DevicePlatform } from '@/DevicePlatform';
import { createArchiveService } from '@/lib/archives/createArchiveService';
import { createJobQueue } from '@/lib/jobs/createJobQueue';
import type { JobQueue } from '@/lib/jobs/JobQueue';
import { createTrash } from '@/lib/trash/createTrash';
import type { Trash } from '@/lib/trash/Trash';

import { type ArchiveVolumes, createArchiveVolumes } from './archiveVolumes';
import { type ClipboardStore, createClipboardStore } from './clipboardStore';
import { type ConnectionStore, loadConnectionStore } from './connectionStore';
import { createPersistence } from './createPersistence';
import { createDragStore, type DragStore } from './dragStore';
import { type FavoriteStore, loadFavoriteStore } from './favoriteStore';
import { createListingStore, type ListingStore } from './listingStore';
import { loadLocalVolumeStore, type LocalVolumeStore } from './localVolumeStore';
import { createMessageStore, type MessageStore } from './messageStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { loadPaneStore, type PaneStore } from './paneStore';
import { createSearchStore, type SearchStore } from './searchStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';
import { createVolumeStore, type VolumeStore } from './volumeStore';

/** Every store and service of one running app. */
export interface AppServices {
  platform: DevicePlatform;
  archiveVolumes: ArchiveVolumes;
  clipboard: ClipboardStore;
  connections: ConnectionStore;
  drag: DragStore;
  favorites: FavoriteStore;
  jobQueue: JobQueue;
  listings: ListingStore;
  localVolumes: LocalVolumeStore;
  messages: MessageStore;
  overlays: OverlayStore;
  panes: PaneStore;
  searches: SearchStore;
  settings: SettingsStore;
  trash: Trash;
  volumes: VolumeStore;
}

/** Resolves once the stored state that the first screen needs has been read. */
export async function loadAppServices(platform: DevicePlatform): Promise<AppServices> {
  const { journalStore, keyValueStore, languageTag, network } = platform;
  const messages = createMessageStore();
  const persistence = createPersistence(keyValueStore, messages);
  const volumes = createVolumeStore();
  const { getProvider } = volumes;
  const archives = createArchiveService({ host: platform.archiveEngineHost, languageTag });
  const trash = createTrash({ getProvider, keyValueStore });

  const [connections, favorites, localVolumes, panes, settings] = await Promise.all([
    loadConnectionStore(platform, persistence, volumes),
    loadFavoriteStore(persistence),
    loadLocalVolumeStore(platform.localStorage, persistence, volumes),
    loadPaneStore(persistence),
    loadSettingsStore(persistence),
  ]);

  return {
    platform,
    archiveVolumes: createArchiveVolumes(archives, volumes),
    clipboard: createClipboardStore(),
    connections,
    drag: createDragStore(),
    favorites,
    jobQueue: createJobQueue({ archives, getProvider, journalStore, network, trash }),
    listings: createListingStore(getProvider),
    localVolumes,
    messages,
    overlays: createOverlayStore(),
    panes,
    searches: createSearchStore(panes, settings, getProvider),
    settings,
    trash,
    volumes,
  };
}
