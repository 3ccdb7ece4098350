import { createStore, type StoreApi } from 'zustand';

import { type DirectoryLocation, isSameLocation } from '@/lib/files/FileItem';
import { getLocationKey, parseLocationKey, pickLocation } from '@/lib/files/locations';

import type { Persistence } from './createPersistence';
import type { LocationMapper } from './PaneState';
import { FAVORITES_FORMAT } from './storedFormats';

export interface FavoriteStore extends StoreApi<{ favorites: DirectoryLocation[] }> {
  isFavorite(location: DirectoryLocation): boolean;
  toggleFavorite(location: DirectoryLocation): void;
  removeVolumeFavorites(volumeId: string): void;
  mapLocations(mapLocation: LocationMapper): void;
}

export async function loadFavoriteStore(persistence: Persistence): Promise<FavoriteStore> {
  const storedFavorites = await persistence.loadValue(FAVORITES_FORMAT);
  const store = createStore(() => ({ favorites: storedFavorites ?? [] }));

  function setFavorites(favorites: DirectoryLocation[]): void {
    store.setState({ favorites });
    persistence.saveValue(FAVORITES_FORMAT, favorites);
  }

  function isFavorite(location: DirectoryLocation): boolean {
    return store.getState().favorites.some((favorite) => isSameLocation(favorite, location));
  }

  return {
    ...store,
    isFavorite,
    toggleFavorite(location) {
      const otherFavorites = store
        .getState()
        .favorites.filter((favorite) => !isSameLocation(favorite, location));
      setFavorites(isFavorite(location) ? otherFavorites : [...otherFavorites, pickLocation(location)]);
    },
    mapLocations(mapLocation) {
      const locationKeys = new Set(store.getState().favorites.map(mapLocation).map(getLocationKey));
      setFavorites([...locationKeys].map(parseLocationKey));
    },
    removeVolumeFavorites(volumeId) {
      setFavorites(store.getState().favorites.filter((favorite) => favorite.volumeId !== volumeId));
    },
  };
}
