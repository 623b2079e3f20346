import type { Page } from '@playwright/test';

import {
  createFormatter,
  createTranslator,
  type Catalog,
  type Formatter,
  type Language,
  type Messages,
} from '~/shared/i18n/core';

import type { ShopClient } from '../../dev/api/ShopClient';
import { createSignedInStorage } from '../../dev/api/createSignedInStorage';
import { DeviceDriver } from './DeviceDriver';
import { loadApp } from './loadApp';
import { watchConsole } from './watchConsole';
import { writeBrowserStore } from './writeBrowserStore';

const BLANK_PATH = '/blank-test-page';

/** One installation of the app, in one page. */
export class AppDriver {
  readonly device: DeviceDriver;
  readonly formatter: Formatter;
  private readonly consoleProblems: string[];
  private readonly allowedConsolePatterns: RegExp[] = [];

  private constructor(
    readonly page: Page,
    readonly language: Language
  ) {
    this.device = new DeviceDriver(page);
    this.formatter = createFormatter(language);
    this.consoleProblems = watchConsole(page);
  }

  static async create(page: Page, language: Language): Promise<AppDriver> {
    const app = new AppDriver(page, language);
    await app.device.setState({ languageCode: language });
    await page.route(`**${BLANK_PATH}`, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' })
    );
    // Disconnects the page from Metro, so that saving a file does not reload it during a test.
    await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
    return app;
  }

  getTranslator<C extends Catalog>(messages: Messages<C>) {
    return createTranslator(messages, this.language);
  }

  /** Opens the app signed out, with the language already chosen. */
  async openSignedOut(path = '/'): Promise<void> {
    await this.writeStorage(new Map(), new Map());
    await loadApp(this.page, path);
  }

  /** Opens the app as the device of `member`. By default the shop is already downloaded. */
  async openSignedIn(member: ShopClient, path = '/', { isDownloaded = true } = {}): Promise<void> {
    const { keyValueEntries, secureEntries } = await createSignedInStorage(member, isDownloaded);
    await this.writeStorage(keyValueEntries, secureEntries);
    await loadApp(this.page, path);
  }

  /** Lets a test that provokes an error pass although the console shows it. */
  allowConsoleMessage(pattern: RegExp): void {
    this.allowedConsolePatterns.push(pattern);
  }

  listConsoleProblems(): string[] {
    return this.consoleProblems.filter(
      (problem) => !this.allowedConsolePatterns.some((pattern) => pattern.test(problem))
    );
  }

  private async writeStorage(
    keyValueEntries: Map<string, string>,
    secureEntries: Map<string, string>
  ) {
    await this.page.goto(BLANK_PATH);
    await writeBrowserStore(
      this.page,
      'sugi-key-value',
      keyValueEntries.set('language', this.language)
    );
    await writeBrowserStore(this.page, 'sugi-secure', secureEntries);
  }
}
