import { fireEvent, screen } from '@testing-library/react-native';

import { readTextTree } from '../support/volumes';
import { dragRow } from './support/dragRow';
import { flushPendingWork, renderApp } from './support/renderApp';
import {
  getRow,
  getRowNames,
  pasteInOtherPane,
  pressButton,
  pressControl,
  pressRows,
  selectRows,
} from './support/userActions';

const INTO_ITSELF_MESSAGE = /^A folder can’t be copied or moved into itself/;

async function renderWithTarget() {
  const device = await renderApp({ internal: { '/a.txt': 'new', '/b.txt': 'b', '/Target/a.txt': 'old' } });
  await pressRows('B', 'Target');
  return device;
}

describe('the clipboard', () => {
  it('marks a cut row', async () => {
    await renderWithTarget();
    await selectRows('A', 'b.txt');

    await pressButton('Cut');

    expect(getRow('A', 'b.txt')).toHaveAccessibleName(/cut$/);
  });

  it('moves a cut item and refreshes both panes', async () => {
    await renderWithTarget();
    await pasteInOtherPane('b.txt', 'Cut');

    await pressButton('Move');

    expect([getRowNames('A'), getRowNames('B')]).toEqual([
      ['Target', 'a.txt'],
      ['a.txt', 'b.txt'],
    ]);
  });

  it('is empty after a cut item has been pasted', async () => {
    await renderWithTarget();
    await pasteInOtherPane('b.txt', 'Cut');

    await pressButton('Move');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeDisabled();
  });

  it('shows a message when a cut item is pasted in its own directory', async () => {
    await renderApp({ internal: { '/a.txt': '' } });

    await pasteInOtherPane('a.txt', 'Cut');

    expect(screen.getByText(/^Already in this folder/)).toBeOnTheScreen();
  });

  it('refuses to paste a directory into itself', async () => {
    await renderWithTarget();

    await pasteInOtherPane('Target');

    expect(screen.getByText(INTO_ITSELF_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the transfer sheet', () => {
  it.each([
    ['Skip', { '/Target/a.txt': 'old' }],
    ['Overwrite', { '/Target/a.txt': 'new' }],
    ['Keep both', { '/Target/a.txt': 'old', '/Target/a (2).txt': 'new' }],
  ])('applies the policy %s', async (policyLabel, expectedTree) => {
    const device = await renderWithTarget();
    await pasteInOtherPane('a.txt');

    await pressControl('radio', policyLabel);
    await pressButton('Copy');

    expect(await readTextTree(device.volumes.internal, '/Target')).toEqual(expectedTree);
  });

  it('previews the name that "keep both" will use', async () => {
    await renderWithTarget();

    await pasteInOtherPane('a.txt');

    expect(screen.getByText('1 name is taken. It will arrive as “a (2).txt”.')).toBeOnTheScreen();
  });

  it('says on the Undo button that overwritten files are not restored', async () => {
    await renderWithTarget();
    await pasteInOtherPane('a.txt');
    await pressControl('radio', 'Overwrite');

    await pressButton('Copy');

    expect(screen.getByRole('button', { name: 'Undo (won’t restore replaced files)' })).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  it('refuses a drop into a descendant', async () => {
    await renderApp({ internal: { '/Parent/Child': null } });
    await pressRows('B', 'Parent');

    await dragRow(['A', 'Parent'], ['B', 'Child']);

    expect(screen.getByText(INTO_ITSELF_MESSAGE)).toBeOnTheScreen();
  });

  it('targets the current directory when dropped on a file', async () => {
    await renderWithTarget();

    await dragRow(['A', 'b.txt'], ['B', 'a.txt']);

    expect(screen.getByText('To Target')).toBeOnTheScreen();
  });

  it('opens no prompt when the system cancels the gesture', async () => {
    await renderWithTarget();

    await dragRow(['A', 'b.txt'], ['A', 'Target'], 'cancel');

    expect(screen.queryByText('To Target')).toBeNull();
  });

  it.each([
    ['copy', 'Copy 1 item?'],
    ['move', 'Move 1 item?'],
  ])('has the screen reader action %s', async (actionName, expectedTitle) => {
    await renderWithTarget();

    await fireEvent(getRow('A', 'b.txt'), 'accessibilityAction', { nativeEvent: { actionName } });
    await flushPendingWork();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
