import { screen } from '@testing-library/react-native';

import { advanceTime, changeDeviceState, renderApp } from './support/renderApp';
import {
  activatePane,
  openLocation,
  pressButton,
  pressControl,
  pressRows,
  searchFor,
} from './support/userActions';

const FILES = { '/Report.txt': '', '/Work/report.pdf': '', '/.report': '' };

function getHitLabels() {
  return screen.queryAllByLabelText(/, in /).map((row) => row.props.accessibilityLabel);
}

describe('the search screen', () => {
  it.each([
    ['Subfolders', ['Report.txt, in This folder']],
    ['Match case', ['report.pdf, in Work']],
  ])('searches again when %s is toggled', async (chipName, expectedLabels) => {
    await renderApp({ internal: FILES });
    await searchFor('report');

    await pressControl('checkbox', chipName);

    expect(getHitLabels()).toEqual(expectedLabels);
  });

  it('returns to the results after a jump', async () => {
    await renderApp({ internal: FILES });
    await searchFor('report');
    await pressButton('report.pdf, in Work');

    await pressButton('Search');

    expect(getHitLabels()).toEqual(['Report.txt, in This folder', 'report.pdf, in Work']);
  });

  it('keeps its root when it is refined after a jump', async () => {
    await renderApp({ internal: FILES });
    await searchFor('report');
    await pressButton('report.pdf, in Work');

    await searchFor('report.t');

    expect(getHitLabels()).toEqual(['Report.txt, in This folder']);
  });

  it('covers the current directory after the user has opened another one', async () => {
    await renderApp({ internal: FILES });
    await searchFor('report');
    await pressButton('Back');
    await pressRows('A', 'Work');

    await searchFor('repo');

    expect(getHitLabels()).toEqual(['report.pdf, in This folder']);
  });

  it('keeps a separate search for each pane', async () => {
    await renderApp({ internal: FILES });
    await searchFor('report');
    await pressButton('Back');
    await activatePane('B');

    await pressButton('Search');

    expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
  });

  it('keeps the hits found before Stop, and finds no more', async () => {
    const device = await renderApp({ share: FILES });
    await openLocation('A', 'Home NAS');
    await changeDeviceState(device, { remoteLatencyMs: 1000 });
    await searchFor('report');
    await advanceTime(1000);

    await pressButton('Stop');
    await advanceTime(5000);

    expect(getHitLabels()).toEqual(['Report.txt, in This folder']);
  });

  it('shows a notice when the cap is reached', async () => {
    await renderApp({
      internal: Object.fromEntries(Array.from({ length: 5001 }, (_, index) => [`/Logs/${index}.txt`, ''])),
    });

    await searchFor('txt');

    expect(await screen.findByText('Showing the nearest 5,000 matches')).toBeOnTheScreen();
  });
});
