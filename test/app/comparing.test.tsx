import { screen } from '@testing-library/react-native';

import { readTextTree } from '../support/volumes';
import { renderApp } from './support/renderApp';
import { openLocation, pressButton, pressControl, pressMenuItem } from './support/userActions';

/** Pane B, which is active, shows the share. */
async function comparePanes(internal, share) {
  const { volumes } = await renderApp({ internal, share });
  await openLocation('B', 'Home NAS');
  await pressMenuItem('Compare panes');
  return volumes;
}

describe('Compare panes', () => {
  it('counts a hidden file as missing', async () => {
    await comparePanes({ '/.config': '' }, {});

    expect(screen.getByText('Missing 1')).toBeOnTheScreen();
  });

  it('finds a difference of equal size only with Compare contents', async () => {
    await comparePanes({ '/a.txt': 'one' }, { '/a.txt': 'two' });
    expect(screen.getByText('Different 0')).toBeOnTheScreen();

    await pressControl('switch', 'Compare contents');

    expect(screen.getByText('Same size, different contents')).toBeOnTheScreen();
  });

  it.each([
    ['Replace', { '/Docs/a.txt': 'phone' }],
    ['Keep both', { '/Docs/a.txt': 'server', '/Docs/a (2).txt': 'phone' }],
  ])('copies a different file to its own relative path on %s', async (buttonName, expectedTree) => {
    const { share } = await comparePanes({ '/Docs/a.txt': 'phone' }, { '/Docs/a.txt': 'server' });
    await pressControl('checkbox', /Docs\/a.txt/);
    await pressButton('Copy 1 item to Home NAS');

    await pressButton(buttonName);

    expect(await readTextTree(share)).toEqual(expectedTree);
  });

  it('offers no copy of entries that a filter hides', async () => {
    await comparePanes({}, { '/a.txt': '' });

    await pressControl('checkbox', 'Missing 1');

    expect(screen.queryByRole('button', { name: /^Copy 1 item/ })).toBeNull();
  });
});
