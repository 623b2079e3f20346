import { expect, type FileChooser, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/deviceState';
import type { DeviceCall } from '../../dev/fakes/fakeDevice';
import { API_URL } from './servers';

type CallOfKind<Kind> = Extract<DeviceCall, { kind: Kind }>;

/** Controls the fake device of one page. */
export class DeviceDriver {
  constructor(private readonly page: Page) {}

  /** Applies at once if the app is open, and to every later page load. */
  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.addInitScript(
      ({ serverUrl, deviceState }) => {
        const previousState = window.testOptions?.deviceState;
        window.testOptions = { serverUrl, deviceState: { ...previousState, ...deviceState } };
      },
      { serverUrl: API_URL, deviceState: changes }
    );
    await this.page.evaluate((state) => window.testBridge?.device.state.setState(state), changes);
  }

  /** Sets the app's clock, which keeps running. */
  async setTime(isoTimestamp: string): Promise<void> {
    await this.setState({ clockOffsetMs: Date.parse(isoTimestamp) - Date.now() });
  }

  /** Lists the calls since the last page load. */
  async listCalls<Kind extends DeviceCall['kind']>(kind: Kind): Promise<CallOfKind<Kind>[]> {
    const calls = await this.page.evaluate(
      () => window.testBridge?.device.callLog.getState().calls
    );
    return (calls ?? []).filter((call): call is CallOfKind<Kind> => call.kind === kind);
  }

  /** Waits for the call at `index` among those of `kind`. */
  async waitForCall<Kind extends DeviceCall['kind']>(kind: Kind, index = 0) {
    await expect
      .poll(async () => (await this.listCalls(kind)).length, `count of ${kind} calls`)
      .toBeGreaterThan(index);
    return (await this.listCalls(kind))[index] as CallOfKind<Kind>;
  }

  /** A "PDF" from the fake printer holds the HTML that it was rendered from. */
  async readFile(file: { uri: string }): Promise<Buffer> {
    const base64 = await this.page.evaluate(
      (uri) => window.testBridge?.services.files.readBase64(uri),
      file.uri
    );
    return Buffer.from(base64 ?? '', 'base64');
  }

  /** Runs `openPicker`, then answers the document picker. An empty list cancels it. */
  async pickFile(file: Parameters<FileChooser['setFiles']>[0], openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Answers the open date picker with a `YYYY-MM-DD` date. */
  async pickDate(date: string): Promise<void> {
    const dialog = this.page.getByRole('dialog', { name: 'Date picker' });
    await dialog.getByLabel('Date').fill(date);
    await dialog.locator('[type=submit]').click();
    await expect(dialog, `the picker accepts ${date}`).toBeHidden();
  }
}
