import type { ProviderDeclaration } from './ContractContext';

export const WEBDAV_DECLARATION: ProviderDeclaration = {
  capabilities: ['copy', 'deleteRecursively'],
  isCaseSensitive: true,
};

export const S3_DECLARATION: ProviderDeclaration = {
  capabilities: [
    'copy',
    'deleteRecursively',
    'listRecursively',
    'abortIncompleteWrites',
    'isVersioningEnabled',
  ],
  hasAtomicWrite: true,
  isCaseSensitive: true,
  isVersioned: false,
  unsupportedRenames: ['directory'],
};
