import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { type FileTree, writeFileTree } from '../../dev/volumes/fileTrees';
import { CAPABILITIES, type ProviderDeclaration } from './ContractContext';
import { describeAbort } from './describeAbort';
import { describeAtomicWrite } from './describeAtomicWrite';
import { describeCapabilities } from './describeCapabilities';
import { describeDelete } from './describeDelete';
import { describeListAndStat } from './describeListAndStat';
import { describeNames } from './describeNames';
import { describeRead } from './describeRead';
import { describeRename } from './describeRename';
import { describeVersions } from './describeVersions';
import { describeWrite } from './describeWrite';

/** Tests the rules of `VolumeProvider`. `createProvider` runs once per test and returns an empty volume. */
export function describeProviderContract(
  name: string,
  createProvider: () => VolumeProvider | Promise<VolumeProvider>,
  declaration: ProviderDeclaration,
) {
  async function createVolume(tree: FileTree = {}) {
    const provider = await createProvider();
    await writeFileTree(provider, tree);
    return provider;
  }
  const context = { ...declaration, createVolume };

  describe(`${name}: VolumeProvider contract`, () => {
    it('has exactly the declared capabilities', async () => {
      const provider = await createVolume();

      const capabilities = CAPABILITIES.filter((capability) => provider[capability] !== undefined);

      expect(capabilities.sort()).toEqual([...declaration.capabilities].sort());
    });

    it('has the declared traits', async () => {
      const { hasAtomicWrite = false, isCaseSensitive = false, hasFatRestrictions = false } = declaration;

      const { traits } = await createVolume();

      expect(traits).toMatchObject({ hasAtomicWrite, isCaseSensitive, hasFatRestrictions });
      expect(traits.maxConcurrency).toBeGreaterThanOrEqual(1);
    });

    it('resolves test() on an empty root', async () => {
      const provider = await createVolume();

      await expect(provider.test()).resolves.toBeUndefined();
    });

    describeListAndStat(context);
    describeRead(context);
    describeWrite(context);
    describeDelete(context);
    describeRename(context);
    describeNames(context);
    describeAbort(context);
    describeCapabilities(context);
    if (declaration.hasAtomicWrite) describeAtomicWrite(context);
    if (declaration.isVersioned) describeVersions(context);
  });
}
