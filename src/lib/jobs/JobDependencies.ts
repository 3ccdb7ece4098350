import type { ArchiveService } from '@/lib/archives/ArchiveService';
import type { NetworkMonitor } from '@/lib/device/NetworkMonitor';
import type { JournalStore } from '@/lib/storage/JournalStore';
import type { TrashStore } from '@/lib/trash/Trash';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

export interface JobDependencies {
  getProvider: ProviderResolver;
  network: NetworkMonitor;
  journalStore: JournalStore;
  trash: TrashStore;
  archives: ArchiveService;
}
