import { screen } from '@testing-library/react-native';

import { writeFileTree } from '../../dev/volumes/fileTrees';
import { readTextTree } from '../support/volumes';
import { renderApp } from './support/renderApp';
import {
  fillField,
  openLocation,
  pasteInOtherPane,
  pressButton,
  pressControl,
  pressMenuItem,
  pressRows,
  selectRows,
} from './support/userActions';

async function openBucket(...directoryNames: string[]) {
  const { volumes } = await renderApp({ bucket: { '/Docs/a.txt': 'older', '/Docs/b.txt': 'only' } });
  await writeFileTree(volumes.bucket, { '/Docs/a.txt': 'latest' });
  await openLocation('A', 'Work bucket');
  await pressRows('A', ...directoryNames);
  return volumes;
}

describe('versions in a bucket', () => {
  it('makes an older version the latest on "Restore this version"', async () => {
    const { bucket } = await openBucket('Docs');
    await selectRows('A', 'a.txt, Older version');

    await pressMenuItem('Restore this version');

    expect(await readTextTree(bucket)).toEqual({ '/Docs/a.txt': 'older', '/Docs/b.txt': 'only' });
  });

  it('names the version that a delete removes', async () => {
    await openBucket('Docs');
    await selectRows('A', 'a.txt, Older version');

    await pressButton('Delete');

    expect(screen.getByText(/^a.txt \(Older version .* will be deleted/)).toBeOnTheScreen();
  });

  it('renames every version in a batch when asked to', async () => {
    const { bucket } = await openBucket('Docs');
    await selectRows('A', 'a.txt, Latest', 'b.txt');
    await pressButton('Rename');
    await fillField('Find', 'a');
    await fillField('Replace with', 'c');

    await pressControl('checkbox', /^Rename all versions/);
    await pressButton('Rename 1 item');

    expect(await readTextTree(bucket)).toEqual({ '/Docs/b.txt': 'only', '/Docs/c.txt': 'latest' });
  });

  it('leaves older versions out of a copied directory when unchecked', async () => {
    const { internal } = await openBucket();
    await pasteInOtherPane('Docs');

    await pressControl('checkbox', /^Include 1 older version/);
    await pressButton('Copy');

    expect(await readTextTree(internal)).toEqual({ '/Docs/a.txt': 'latest', '/Docs/b.txt': 'only' });
  });
});
