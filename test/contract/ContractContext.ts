import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { FileTree } from '../../dev/volumes/fileTrees';

export const CAPABILITIES = [
  'replace',
  'copy',
  'deleteRecursively',
  'listRecursively',
  'abortIncompleteWrites',
  'isVersioningEnabled',
  'getUsage',
  'setModifiedAt',
  'getLocalUri',
  'computeSha256',
  'scanMedia',
] as const;

export type Capability = (typeof CAPABILITIES)[number];

/** Selects the tests that apply. Tests check every field against the provider. An omitted flag is false. */
export interface ProviderDeclaration {
  capabilities: Capability[];
  hasAtomicWrite?: boolean;
  isCaseSensitive?: boolean;
  hasFatRestrictions?: boolean;
  /** A write to an existing path adds a version. */
  isVersioned?: boolean;
  /** The server leaves dot files out of its listings, as nginx does. */
  omitsDotFiles?: boolean;
  /** The renames that reject with `unsupported`. */
  unsupportedRenames?: ('directory' | 'otherParent')[];
}

export interface ContractContext extends ProviderDeclaration {
  /** A provider whose volume holds only `tree`. */
  createVolume(tree?: FileTree): Promise<VolumeProvider>;
}
