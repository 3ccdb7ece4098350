import { expect, type Locator, type Page } from '@playwright/test';

import { LONG_PRESS_DURATION_MS } from '@/constants/layout';
import type { PaneId } from '@/stores/PaneState';

import type { DevApi } from '../../../dev/browser/createDevApi';
import { getRowNamePattern } from '../../support/getRowNamePattern';
import { getCenter, TouchPointer } from './TouchPointer';

/** Operates the preview by touch, as a user would. */
export class PreviewApp {
  /** Forwards each call to `window.bifoldDev`. */
  readonly device: DevApi;

  private constructor(
    readonly page: Page,
    readonly touch: TouchPointer,
  ) {
    this.device = new Proxy({} as DevApi, {
      get:
        (_, name: string) =>
        (...parameters) =>
          page.evaluate((call) => window.bifoldDev[call.name](...call.parameters), { name, parameters }),
    });
  }

  static async openPreview(page: Page, url = process.env.PREVIEW_URL) {
    const app = new PreviewApp(page, new TouchPointer(await page.context().newCDPSession(page)));
    await page.goto(url);
    await app.getRow('B', 'DCIM').waitFor({ timeout: 60_000 });
    return app;
  }

  get jobStrip() {
    return this.page.getByTestId('job-strip').filter({ visible: true });
  }

  getPane(paneId: PaneId) {
    return this.page.getByTestId(`pane-${paneId}`);
  }

  getRow(paneId: PaneId, name: string) {
    return this.getPane(paneId).getByRole('button', { name: getRowNamePattern(name) });
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** The names of the mounted rows from top to bottom. Recycled rows are not in that order in the document. */
  getRowNames(paneId: PaneId) {
    return this.page
      .getByTestId(`list-${paneId}`)
      .getByRole('button')
      .evaluateAll((rows) =>
        rows
          .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
          .map((row) => row.ariaLabel.split(', ')[0]),
      );
  }

  async tapButton(name: string | RegExp, scope?: Locator) {
    await this.getButton(name, scope).tap();
  }

  async tapControl(role: 'tab' | 'radio' | 'checkbox' | 'switch' | 'menuitem', name: string | RegExp) {
    await this.page.getByRole(role, { name }).tap();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  /** Runs an action from the toolbar, or from the overflow menu when the toolbar does not show it. */
  async runAction(label: string) {
    const toolbar = this.page.getByRole('toolbar');
    await toolbar.first().waitFor();
    if (await this.getButton(label, toolbar).isVisible()) return this.tapButton(label, toolbar);
    await this.tapButton('More options');
    await this.tapControl('menuitem', label);
  }

  /** Scrolls the list, from its top, until the row is mounted, then brings it to the top of the pane. */
  async scrollToRow(paneId: PaneId, name: string) {
    const row = this.getRow(paneId, name).first();
    let scrollTop = 0;
    await expect(async () => {
      if ((await row.count()) > 0) return;
      scrollTop = await this.scrollList(paneId, scrollTop);
      await row.waitFor({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 15_000 });
    await row.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    return row;
  }

  /** Returns the offset of the next page, or 0 after the last one. */
  scrollList(paneId: PaneId, scrollTop: number) {
    return this.page.getByTestId(`list-${paneId}`).evaluate((list, top) => {
      const scroller = [...list.querySelectorAll('div')].findLast(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      scroller.scrollTop = top;
      return top + scroller.clientHeight < scroller.scrollHeight ? top + scroller.clientHeight : 0;
    }, scrollTop);
  }

  async tapRow(paneId: PaneId, name: string) {
    await (await this.scrollToRow(paneId, name)).tap();
  }

  async openDirectory(paneId: PaneId, ...names: string[]) {
    for (const name of names) {
      await this.tapRow(paneId, name);
      await this.getButton(`Current folder: ${name}`, this.getPane(paneId)).waitFor();
    }
  }

  async activatePane(paneId: PaneId) {
    await this.tapButton(/^Current folder/, this.getPane(paneId));
  }

  async openDrawer(paneId: PaneId) {
    await this.tapButton(/^Locations/, this.getPane(paneId));
  }

  async openLocation(paneId: PaneId, label: string) {
    await this.openDrawer(paneId);
    await this.tapButton(new RegExp(`^${label}`));
    await this.page
      .getByRole('dialog', { name: 'Locations', includeHidden: true })
      .waitFor({ state: 'detached' });
  }

  async chooseView(paneId: PaneId, option: string) {
    await this.tapButton('Sort and view', this.getPane(paneId));
    await this.page.getByLabel(option, { exact: true }).tap();
  }

  /** A long press is defined by its duration. The page's timer fires after the gesture's own. */
  waitForLongPress() {
    return this.page.evaluate(
      (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      LONG_PRESS_DURATION_MS + 200,
    );
  }

  /** Long-presses and keeps the touch down. */
  async holdElement(locator: Locator) {
    await locator.tap({ trial: true });
    await this.touch.pressAt(await getCenter(locator));
    await this.waitForLongPress();
  }

  async selectRows(paneId: PaneId, firstName: string, ...otherNames: string[]) {
    await this.holdElement(await this.scrollToRow(paneId, firstName));
    await this.touch.releaseTouch();
    for (const name of otherNames) await this.tapRow(paneId, name);
  }

  /** Drags a row over `target` and keeps the touch down. */
  async dragRowOver(paneId: PaneId, name: string, target: Locator) {
    await this.holdElement(await this.scrollToRow(paneId, name));
    await this.touch.moveTo(await getCenter(target));
  }

  async dropRowOn(paneId: PaneId, name: string, target: Locator) {
    await this.dragRowOver(paneId, name, target);
    await this.touch.releaseTouch();
  }

  async copyToOtherPane(paneId: PaneId, firstName: string, ...otherNames: string[]) {
    await this.selectRows(paneId, firstName, ...otherNames);
    await this.runAction('Copy to other pane');
    await this.tapButton('Copy');
  }

  async deleteRows(paneId: PaneId, firstName: string, ...otherNames: string[]) {
    await this.selectRows(paneId, firstName, ...otherNames);
    await this.runAction('Delete');
    await this.tapButton('Move to trash');
  }

  async extractArchive(paneId: PaneId, name: string, password = '') {
    await this.selectRows(paneId, name);
    await this.runAction('Extract');
    await this.fillField('Password (if it has one)', password);
    await this.tapButton('Extract');
  }

  async submitConnection(
    paneId: PaneId,
    { kind, endpoint, container, username, secret },
    name = 'Test server',
  ) {
    const isCloud = kind === 'cloud';
    await this.openLocation(paneId, 'Add location');
    await this.tapControl('radio', isCloud ? 'Cloud bucket' : 'Network share');
    await this.fillField('Name', name);
    await this.fillField(isCloud ? 'Endpoint' : 'Host', endpoint);
    await this.fillField(isCloud ? 'Bucket' : 'Share', container);
    await this.fillField(isCloud ? 'Access key' : 'Username', username);
    await this.fillField(isCloud ? 'Secret key' : 'Password', secret);
    await this.tapButton('Test and save');
  }

  /** The sorted paths of the files whose path starts with `prefix`. */
  async listFiles(prefix: string, volumeId = 'internal') {
    return (await this.device.listFiles(volumeId)).filter((path) => path.startsWith(prefix)).sort();
  }
}
