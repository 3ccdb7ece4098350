import { screen } from '@testing-library/react-native';

import { WRONG_SECRET } from '../../dev/testLogins';
import { writeFileTree } from '../../dev/volumes/fileTrees';
import { changeDeviceState, renderApp } from '../app/support/renderApp';
import {
  copyToOtherPane,
  getRowNames,
  openLocation,
  pressRows,
  submitBucketConnection,
} from '../app/support/userActions';
import { FakeS3Server } from '../fakes/http/FakeS3Server';
import { readTextTree } from '../support/volumes';

describe('acceptance 10: Cloud duplicates', () => {
  async function openBucketWithDuplicates() {
    const device = await renderApp({ bucket: { '/offer.txt': 'old offer' } });
    await writeFileTree(device.volumes.bucket, { '/offer.txt': 'new offer' });
    await openLocation('A', 'Work bucket');
    return device;
  }

  it('lists both objects', async () => {
    await openBucketWithDuplicates();

    expect(getRowNames('A')).toEqual(['offer.txt', 'offer.txt']);
  });

  it('opens each one with its own content', async () => {
    const device = await openBucketWithDuplicates();
    const openedTexts = [];
    device.exportedFile.subscribe((file) => openedTexts.push(new TextDecoder().decode(file.bytes)));

    await pressRows('A', 'offer.txt, Latest', 'offer.txt, Older version');

    expect(openedTexts).toEqual(['new offer', 'old offer']);
  });
});

describe('acceptance 11: Offline transfer', () => {
  async function startOfflineCopy() {
    const device = await renderApp({ internal: { '/a.txt': 'content' }, deviceState: { isOnline: false } });
    await openLocation('B', 'Home NAS');
    await copyToOtherPane('a.txt');
    return device;
  }

  it('shows the job as paused', async () => {
    await startOfflineCopy();

    expect(screen.getByText('Paused · waiting for the network')).toBeOnTheScreen();
  });

  it('completes the job after reconnecting', async () => {
    const device = await startOfflineCopy();

    await changeDeviceState(device, { isOnline: true });

    expect(await readTextTree(device.volumes.share)).toEqual({ '/a.txt': 'content' });
  });
});

describe('acceptance 12: Bad connection', () => {
  const { handleRequest } = new FakeS3Server();

  it('fails the test with "Access denied"', async () => {
    await renderApp({ handleRequest });

    await submitBucketConnection(WRONG_SECRET);

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  });

  it('saves nothing', async () => {
    const storedValues = new Map();
    const device = await renderApp({ handleRequest, storedValues });
    const expectedEntries = [...storedValues, ...device.secretByKey];

    await submitBucketConnection(WRONG_SECRET);
    await screen.findByText('Access denied');

    expect([...storedValues, ...device.secretByKey]).toEqual(expectedEntries);
  });
});
