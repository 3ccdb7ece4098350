import { mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BrowserContext, type CDPSession, chromium, type Page } from '@playwright/test';

import type { ArchiveEngineHost, EngineChannel, EngineListener } from '@/lib/archives/ArchiveEngineHost';

import { getEnginePageHtml } from '../../generated/archiveEnginePage';
import { NODE_BASE64_CODEC } from '../fakes/archives/nodeBase64Codec';
import { findProgram } from '../support/findProgram';

/** Playwright answers every request itself, so none leaves the browser. */
const ENGINE_URL = 'https://archive-engine.invalid/';
const BLANK_URL = `${ENGINE_URL}blank`;

/** Runs the real engine bundle in Chromium, with the message path of react-native-webview on Android. */
export class ChromiumEngine {
  readonly host: ArchiveEngineHost = {
    ...NODE_BASE64_CODEC,
    start: (listener) => this.startPage(listener),
    getFreeSpoolBytes: async () => {
      const { bavail, bsize } = statfsSync(this.profileDirectory);
      return bavail * bsize;
    },
  };
  /** The page that `host.start` opened last. */
  currentPage: Promise<{ page: Page; session: CDPSession }>;

  private constructor(
    readonly context: BrowserContext,
    private readonly profileDirectory: string,
  ) {}

  static async launch(): Promise<ChromiumEngine> {
    // In a profile that is not persistent, Chromium would hold the spool files in memory.
    const profileDirectory = mkdtempSync(path.join(tmpdir(), 'bifold-chromium-'));
    const context = await chromium.launchPersistentContext(profileDirectory, {
      executablePath: findProgram('chromium'),
    });
    await context.route('**', (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: route.request().url() === ENGINE_URL ? getEnginePageHtml() : '',
      }),
    );
    return new ChromiumEngine(context, profileDirectory);
  }

  /** An empty page that shares the engine's origin, and with it the spool files. */
  async openBlankPage(): Promise<Page> {
    const page = await this.context.newPage();
    await page.goto(BLANK_URL);
    return page;
  }

  async close(): Promise<void> {
    await this.context.close();
    rmSync(this.profileDirectory, { recursive: true, maxRetries: 3 });
  }

  private startPage(listener: EngineListener): EngineChannel {
    const currentPage = this.loadEnginePage(listener);
    this.currentPage = currentPage;
    return {
      // As in a WebView, a command to a page that has ended is lost.
      postMessage(data) {
        const expression = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
        void Promise.allSettled([
          currentPage.then(({ session }) => session.send('Runtime.evaluate', { expression })),
        ]);
      },
      close: () => void Promise.allSettled([currentPage.then(({ page }) => page.close())]),
    };
  }

  private async loadEnginePage(listener: EngineListener) {
    const page = await this.context.newPage();
    page.on('crash', listener.onCrash);
    const session = await this.context.newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ payload }) => listener.onMessage(payload));
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'postToApp' });
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => postToApp(message) }');
    await page.goto(ENGINE_URL);
    return { page, session };
  }
}
