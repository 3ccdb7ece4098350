import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { fillField, getRowNames, openLocation, pressButton, selectRows } from './support/userActions';

const FILES = { '/a.txt': '', '/b.txt': '' };

describe('names', () => {
  it.each(['Internal storage', 'SD card', 'Home NAS', 'Work bucket'])(
    'creates a directory on %s',
    async (volumeLabel) => {
      const tree = { '/a.txt': '' };
      await renderApp({
        internal: tree,
        sdCard: tree,
        share: tree,
        bucket: tree,
        deviceState: { sdCard: 'writable' },
      });
      await openLocation('A', volumeLabel);
      await pressButton('New folder');

      await fillField('Name', ' Trip 2027 ');
      await pressButton('Create');

      expect(getRowNames('A')).toEqual(['Trip 2027', 'a.txt']);
    },
  );

  it('shows the error at the field and keeps the dialog open', async () => {
    await renderApp({ internal: FILES });
    await selectRows('A', 'b.txt');
    await pressButton('Rename');

    await fillField('Name', 'A.TXT');
    await pressButton('Rename');

    expect(screen.getByText('That name is already taken')).toBeOnTheScreen();
  });

  it('renames a file by case only', async () => {
    await renderApp({ internal: { '/a.MP4': 'video' } });
    await selectRows('A', 'a.MP4');
    await pressButton('Rename');

    await fillField('Name', 'a.mp4');
    await pressButton('Rename');

    expect(getRowNames('A')).toEqual(['a.mp4']);
  });

  it('blocks a batch rename whose names collide', async () => {
    await renderApp({ internal: FILES });
    await selectRows('A', 'a.txt', 'b.txt');
    await pressButton('Rename');

    await fillField('Find', 'a');
    await fillField('Replace with', 'b');

    expect(screen.getByRole('button', { name: 'Fix 1 name first' })).toBeDisabled();
  });
});
