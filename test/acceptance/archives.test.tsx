import { screen } from '@testing-library/react-native';

import { renderApp } from '../app/support/renderApp';
import { extractArchive, fillField, pressButton, pressRows, selectRows } from '../app/support/userActions';
import { create7z, createTarGz, createZip } from '../fakes/archives/archiveFixtures';
import { readTextTree } from '../support/volumes';

describe('acceptance 7: Unsafe archive', () => {
  async function extractUnsafeZip() {
    const archive = await createZip([
      { name: 'safe.txt', content: 'safe' },
      { name: '../../evil.txt', content: 'evil' },
    ]);
    const device = await renderApp({ internal: { '/Download/fonts.zip': archive } });
    await pressRows('A', 'Download');
    await extractArchive('fonts.zip');
    return device;
  }

  it('writes nothing outside the target directory', async () => {
    const device = await extractUnsafeZip();

    expect(Object.keys(await readTextTree(device.volumes.internal))).toEqual([
      '/Download/fonts.zip',
      '/Download/fonts/safe.txt',
    ]);
  });

  it('reports "1 skipped as unsafe"', async () => {
    await extractUnsafeZip();

    expect(screen.getByText('1 file · 1 skipped as unsafe')).toBeOnTheScreen();
  });
});

describe('acceptance 8: Round-trip formats', () => {
  const ENTRIES = [
    { name: 'a.txt', content: 'first' },
    { name: 'b.txt', content: 'second'.repeat(1000) },
  ];
  const EXPECTED_TREE = Object.fromEntries(ENTRIES.map(({ name, content }) => [`/bundle/${name}`, content]));

  it('extracts a zip that it created', async () => {
    const device = await renderApp({
      internal: Object.fromEntries(ENTRIES.map(({ name, content }) => [`/${name}`, content])),
    });
    await selectRows('A', 'a.txt', 'b.txt');
    await pressButton('Zip');
    await fillField('Archive name', 'bundle.zip');
    await pressButton('Create');
    await screen.findByText('Created bundle.zip');

    await extractArchive('bundle.zip');

    expect(await readTextTree(device.volumes.internal, '/bundle')).toEqual(EXPECTED_TREE);
  });

  it.each([
    ['bundle.tar.gz', createTarGz],
    ['bundle.7z', create7z],
  ])('extracts %s', async (archiveName, createArchive) => {
    const device = await renderApp({ internal: { [`/${archiveName}`]: await createArchive(ENTRIES) } });

    await extractArchive(archiveName);

    expect(await readTextTree(device.volumes.internal, '/bundle')).toEqual(EXPECTED_TREE);
  });
});
