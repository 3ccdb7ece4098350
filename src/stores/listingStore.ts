import { createStore, type StoreApi } from 'zustand';

import { type ErrorCode, getErrorCode } from '@/lib/errors/describeError';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { getLocationKey } from '@/lib/files/locations';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

/** Recent listings are kept so that Back shows its rows at once, while they are being refreshed. */
const MAX_CACHED_LISTING_COUNT = 8;

export type Listing =
  | { status: 'loading' }
  | { status: 'loaded'; items: FileItem[] }
  | { status: 'failed'; errorCode: ErrorCode };

export const LOADING_LISTING: Listing = { status: 'loading' };

interface ListingsState {
  /** By location key, least recently loaded first. */
  listings: ReadonlyMap<string, Listing>;
}

export interface ListingStore extends StoreApi<ListingsState> {
  getListing(location: DirectoryLocation): Listing;
  /** Hidden items included. Empty unless the listing has loaded. */
  getItems(location: DirectoryLocation): FileItem[];
  /** Loaded rows stay on screen meanwhile. Resolves to null when a later call has superseded this one. */
  loadListing(location: DirectoryLocation): Promise<Listing | null>;
  /** Aborts the loads of every other location, and trims the cache. */
  retainListings(visibleLocations: DirectoryLocation[]): void;
}

export function createListingStore(getProvider: ProviderResolver): ListingStore {
  const store = createStore<ListingsState>(() => ({ listings: new Map() }));
  const controllerByKey = new Map<string, AbortController>();

  function getListing(location: DirectoryLocation): Listing {
    return store.getState().listings.get(getLocationKey(location)) ?? LOADING_LISTING;
  }

  function setListing(locationKey: string, listing: Listing): void {
    const listings = new Map(store.getState().listings);
    listings.delete(locationKey);
    store.setState({ listings: listings.set(locationKey, listing) });
  }

  async function fetchListing(location: DirectoryLocation, signal: AbortSignal): Promise<Listing> {
    try {
      const items = await getProvider(location.volumeId).list(location.path, { signal, isInteractive: true });
      const cachedListing = getListing(location);
      // An unchanged listing keeps its identity, which saves sorting and rendering it again.
      const isUnchanged = cachedListing.status === 'loaded' && areItemsEqual(cachedListing.items, items);
      return isUnchanged ? cachedListing : { status: 'loaded', items };
    } catch (error) {
      return { status: 'failed', errorCode: getErrorCode(error) };
    }
  }

  return {
    ...store,
    getListing,
    getItems(location) {
      const listing = getListing(location);
      return listing.status === 'loaded' ? listing.items : [];
    },
    async loadListing(location) {
      const locationKey = getLocationKey(location);
      const controller = new AbortController();
      controllerByKey.get(locationKey)?.abort();
      controllerByKey.set(locationKey, controller);
      if (getListing(location).status === 'failed') setListing(locationKey, LOADING_LISTING);

      const listing = await fetchListing(location, controller.signal);
      if (controller.signal.aborted) return null;
      controllerByKey.delete(locationKey);
      setListing(locationKey, listing);
      return listing;
    },
    retainListings(visibleLocations) {
      const visibleKeys = visibleLocations.map(getLocationKey);
      for (const [locationKey, controller] of controllerByKey) {
        if (visibleKeys.includes(locationKey)) continue;
        controller.abort();
        controllerByKey.delete(locationKey);
      }

      const entries = [...store.getState().listings];
      const firstRecentIndex = entries.length - MAX_CACHED_LISTING_COUNT;
      const retainedEntries = entries.filter(
        ([key], index) => index >= firstRecentIndex || visibleKeys.includes(key),
      );
      store.setState({ listings: new Map(retainedEntries) });
    },
  };
}

function areItemsEqual(firstItems: FileItem[], secondItems: FileItem[]): boolean {
  if (firstItems.length !== secondItems.length) return false;
  return firstItems.every((first, index) => {
    const second = secondItems[index];
    return (
      first.path === second?.path &&
      first.remoteId === second.remoteId &&
      first.isDir === second.isDir &&
      first.size === second.size &&
      first.modifiedAt === second.modifiedAt
    );
  });
}
