import { fireEvent, screen, within } from '@testing-library/react-native';

import type { PaneId } from '@/stores/PaneState';

import { CLOUD_LOGIN } from '../../../dev/testLogins';
import { FAKE_BUCKET_NAME } from '../../fakes/http/FakeS3Server';
import { getRowNamePattern } from '../../support/getRowNamePattern';
import { flushPendingWork } from './renderApp';

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getPane(paneId: PaneId) {
  return within(screen.getByTestId(`pane-${paneId}`));
}

export function getRow(paneId: PaneId, name: string) {
  return getPane(paneId).getByLabelText(getRowNamePattern(name));
}

/** The names of the mounted rows from top to bottom. Recycled rows are not in that order in the tree. */
export function getRowNames(paneId: PaneId) {
  const list = screen.queryByTestId(`list-${paneId}`);
  const getTop = (row) => row.parent.props.style.top;
  return (list ? within(list).getAllByRole('button') : [])
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export function getCurrentDirectoryName(paneId: PaneId) {
  return getPane(paneId)
    .getByLabelText(/^Current folder/)
    .props.accessibilityLabel.replace('Current folder: ', '');
}

export async function pressElement(element, eventName: 'press' | 'longPress' = 'press') {
  await fireEvent(element, eventName);
  await flushPendingWork();
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressMenuItem(name: string) {
  await pressButton('More options');
  await pressControl('menuitem', name);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

export async function pressRows(paneId: PaneId, ...names: string[]) {
  for (const name of names) await pressElement(getRow(paneId, name));
}

export async function selectRows(paneId: PaneId, firstName: string, ...otherNames: string[]) {
  await pressElement(getRow(paneId, firstName), 'longPress');
  await pressRows(paneId, ...otherNames);
}

export function activatePane(paneId: PaneId) {
  return pressElement(getPane(paneId).getByLabelText(/^Current folder/));
}

export function openDrawer(paneId: PaneId) {
  return pressElement(getPane(paneId).getByLabelText(/^Locations/));
}

/** The drawer unhides itself through animated props, which Jest does not apply. */
export function queryDrawerButton(label: string) {
  const drawer = within(screen.getByLabelText('Locations', INCLUDE_HIDDEN));
  return drawer.queryAllByRole('button', { name: new RegExp(`^\\W*${label}`), ...INCLUDE_HIDDEN })[0] ?? null;
}

export async function openLocation(paneId: PaneId, label: string) {
  await openDrawer(paneId);
  await pressElement(queryDrawerButton(label));
}

export async function chooseView(paneId: PaneId, option: string) {
  await pressElement(getPane(paneId).getByLabelText('Sort and view'));
  await pressControl('radio', option);
}

/** Copies or cuts a row of pane A and pastes it in pane B, which leaves the transfer sheet open. */
export async function pasteInOtherPane(name: string, clipboardAction: 'Copy' | 'Cut' = 'Copy') {
  await selectRows('A', name);
  await pressButton(clipboardAction);
  await activatePane('B');
  await pressButton('Paste');
}

export async function copyToOtherPane(name: string) {
  await pasteInOtherPane(name);
  await pressButton('Copy');
}

export async function deleteRow(name: string) {
  await selectRows('A', name);
  await pressButton('Delete');
  await pressButton('Move to trash');
}

/** Resolves when the job has ended. */
export async function extractArchive(name: string, password = '') {
  await selectRows('A', name);
  await pressButton('Extract');
  await fillField('Password (if it has one)', password);
  await pressButton('Extract');
  await screen.findByText(/^(Extracted|Couldn’t extract|This archive needs a password)/);
}

export async function searchFor(query: string) {
  await pressButton('Search');
  await fillField('Search by name', query);
}

export async function submitBucketConnection(secret: string) {
  await openLocation('A', 'Add location');
  await pressControl('radio', 'Cloud bucket');
  await fillField('Name', 'Photo archive');
  await fillField('Endpoint', 's3.test');
  await fillField('Bucket', FAKE_BUCKET_NAME);
  await fillField('Access key', CLOUD_LOGIN.username);
  await fillField('Secret key', secret);
  await pressButton('Test and save');
}
