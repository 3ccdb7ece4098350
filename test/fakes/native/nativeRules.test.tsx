/** The doubles must be as strict as Android, or an adapter could pass its tests and fail on a phone. */
import './setUpNativeModules';

import { moveFile } from '@dr.pogodin/react-native-fs';
import { Directory, File, FileMode } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

import { readTextTree } from '../../support/volumes';
import { createInternalVolume, createSafCardVolume } from './localVolumes';
import { nativeState, INTERNAL_STORAGE_PATH } from './nativeState';

const ROOT_URI = `file://${INTERNAL_STORAGE_PATH}`;

describe('on shared storage', () => {
  it.each(
    Object.entries({
      create: async (file) => file.create(),
      open: async (file) => file.open(FileMode.WriteOnly),
      write: (file) => file.write('a'),
    }),
  )('File.%s throws for a path that does not exist yet', async (_methodName, startCall) => {
    await expect(startCall(new File(ROOT_URI, 'a.txt'))).rejects.toThrow("Missing 'WRITE' permission");
  });

  it('throws for a bracket that Expo joined without encoding it', async () => {
    await expect(new File(ROOT_URI, 'a[1].txt').text()).rejects.toThrow('URISyntaxException');
  });

  it('createFile succeeds on a taken name, in any case', async () => {
    const provider = await createInternalVolume({ '/a.txt': 'old' });

    new Directory(ROOT_URI).createFile('A.TXT', null);

    expect(await readTextTree(provider)).toEqual({ '/a.txt': 'old' });
  });

  it('moveFile replaces an existing file', async () => {
    const provider = await createInternalVolume({ '/a.txt': 'a', '/b.txt': 'b' });

    await moveFile(`${INTERNAL_STORAGE_PATH}/a.txt`, `${INTERNAL_STORAGE_PATH}/b.txt`);

    expect(await readTextTree(provider)).toEqual({ '/b.txt': 'a' });
  });
});

describe('through SAF', () => {
  it("Expo's rename throws", async () => {
    const provider = await createSafCardVolume({ '/a.txt': 'a' });

    expect(() => new File(provider.getLocalUri('/a.txt')).rename('b.txt')).toThrow('content URIs');
  });

  it.each([
    ['a.txt', '/a (1).txt'],
    ['b.jpg', '/b.jpg.txt'],
  ])('createFile with the name %s and no MIME type creates %s', async (name, expectedPath) => {
    const provider = await createSafCardVolume({ '/a.txt': 'a' });

    const file = new Directory(provider.getLocalUri('/')).createFile(name, null);

    expect(file.uri).toBe(provider.getLocalUri(expectedPath));
  });

  it('lists a directory as empty after the grant is revoked', async () => {
    const provider = await createSafCardVolume({ '/a.txt': 'a' });

    nativeState.grantedTreeIds.clear();

    expect(await FileSystem.statDir(provider.getLocalUri('/'))).toEqual([]);
  });
});
