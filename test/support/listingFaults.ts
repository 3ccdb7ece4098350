import type { VolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { waitForever } from './jobs';
import { createInjectedError } from './providerFaults';

/** Awaits `beforeListing` whenever `provider` lists `directoryPath`. Its rejection fails that listing. */
export function interceptListing(
  provider: VolumeProvider,
  directoryPath: string,
  beforeListing: () => unknown,
) {
  const listDirectory = provider.list.bind(provider);
  provider.list = async (path, options) => {
    if (path === directoryPath) await beforeListing();
    return listDirectory(path, options);
  };
}

export function failListing(provider: VolumeProvider, directoryPath: string, code: VolumeErrorCode) {
  interceptListing(provider, directoryPath, () => Promise.reject(createInjectedError(code)));
}

/** The listing of `directoryPath` never settles. */
export function blockListing(provider: VolumeProvider, directoryPath: string) {
  interceptListing(provider, directoryPath, waitForever);
}
