import '../fakes/native/setUpNativeModules';

import fs from 'node:fs';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createInternalVolume } from '../fakes/native/localVolumes';
import { getHostPath, INTERNAL_STORAGE_PATH } from '../fakes/native/nativeState';
import { PHONE_PORTRAIT, resizeWindow } from './support/renderApp';
import { copyToOtherPane, pressRows } from './support/userActions';

describe('index.ts over the native doubles', () => {
  it('boots and copies a real file', async () => {
    await createInternalVolume({ '/a [1] #%.txt': 'content', '/Target': null });
    await resizeWindow(PHONE_PORTRAIT);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index');
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
    const RootComponent = getRootComponent();
    await render(<RootComponent />);
    await screen.findAllByText('Target');

    await pressRows('B', 'Target');
    await copyToOtherPane('a [1] #%.txt');
    await screen.findByText(/^Copied/);

    expect(fs.readFileSync(getHostPath(`${INTERNAL_STORAGE_PATH}/Target/a [1] #%.txt`), 'utf8')).toBe(
      'content',
    );
  });
});
