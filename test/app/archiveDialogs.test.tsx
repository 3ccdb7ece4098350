import { screen } from '@testing-library/react-native';

import { createZip } from '../fakes/archives/archiveFixtures';
import { readTextFile } from '../support/volumes';
import { pressBackButton, renderApp, restartApp } from './support/renderApp';
import {
  copyToOtherPane,
  extractArchive,
  fillField,
  getRowNames,
  pressButton,
  pressControl,
  pressMenuItem,
  pressRows,
  selectRows,
} from './support/userActions';

const PASSWORD = 'open sesame';

async function renderWithZip(options = {}) {
  return renderApp({
    internal: { '/docs.zip': await createZip([{ name: 'a.txt', content: 'content' }], options) },
  });
}

describe('the Zip dialog', () => {
  async function openZipDialog() {
    await renderApp({ internal: { '/Photos/a.jpg': 'picture', '/Target': null } });
    await pressRows('B', 'Target');
    await selectRows('A', 'Photos');
    await pressButton('Zip');
  }

  it('defaults to the first selected name plus .zip', async () => {
    await openZipDialog();

    expect(screen.getByLabelText('Archive name')).toHaveDisplayValue('Photos.zip');
  });

  it('validates the name with its extension', async () => {
    await renderWithZip();
    await selectRows('A', 'docs.zip');
    await pressButton('Zip');

    await fillField('Archive name', 'docs');

    expect(screen.getByText('That name is already taken')).toBeOnTheScreen();
  });

  it('creates the zip in the chosen pane', async () => {
    await openZipDialog();

    await pressControl('radio', /In the bottom pane/);
    await pressButton('Create');
    await screen.findByText('Created Photos.zip');

    expect(getRowNames('B')).toEqual(['Photos.zip']);
  });
});

describe('the Extract dialog', () => {
  it('opens on a tap when no app takes the archive', async () => {
    await renderWithZip();

    await pressRows('A', 'docs.zip');

    expect(screen.getByLabelText('Into a new folder')).toHaveDisplayValue('docs');
  });

  it('highlights the new directory', async () => {
    await renderWithZip();

    await extractArchive('docs.zip');

    expect(await screen.findByLabelText(/^docs, .*highlighted$/)).toBeOnTheScreen();
  });

  it('asks for a missing password', async () => {
    await renderWithZip({ password: PASSWORD });

    await extractArchive('docs.zip');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('extracts on Try again after "Wrong password"', async () => {
    const { volumes } = await renderWithZip({ password: PASSWORD });
    await extractArchive('docs.zip', 'incorrect');

    await pressButton('Try again');
    await fillField('Password', PASSWORD);
    await pressButton('Continue');
    await screen.findByText('Extracted docs.zip');

    expect(await readTextFile(volumes.internal, '/docs/a.txt')).toBe('content');
  });
});

describe('a browsed archive', () => {
  async function browseZip() {
    const device = await renderWithZip();
    await selectRows('A', 'docs.zip');
    await pressMenuItem('Browse');
    await screen.findByText('a.txt');
    return device;
  }

  it('lets an item be copied out', async () => {
    const { volumes } = await browseZip();

    await copyToOtherPane('a.txt');
    await screen.findByText(/^Copied a.txt/);

    expect(await readTextFile(volumes.internal, '/a.txt')).toBe('content');
  });

  it.each(['Cut', 'Rename', 'Delete'])('disables %s', async (buttonName) => {
    await browseZip();

    await selectRows('A', 'a.txt');

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it.each([pressBackButton, restartApp])('returns to its directory on %p', async (leaveArchive) => {
    await leaveArchive(await browseZip());

    expect(getRowNames('A')).toEqual(['docs.zip']);
  });
});
