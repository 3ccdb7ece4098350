import { VolumeError, type VolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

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
  interceptListing(provider, directoryPath, () => {
    throw new VolumeError(code, `Injected failure for path=${directoryPath}`);
  });
}

/** The listing of `directoryPath` never settles. */
export function blockListing(provider: VolumeProvider, directoryPath: string) {
  interceptListing(provider, directoryPath, () => new Promise(() => {}));
}
