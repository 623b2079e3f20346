import { expect } from '@playwright/test';

import { formatPhone } from '~/shared/lib';
import { messages } from '~/view/sign-in/locales';

import type { AppDriver } from './AppDriver';
import { DevApi } from '../../dev/api/DevApi';
import { API_URL } from './servers';

/** Operates the two steps of the sign-in screen for one E.164 number. */
export class SignInDriver {
  private readonly t;

  constructor(
    private readonly app: AppDriver,
    private readonly phone: string
  ) {
    this.t = app.getTranslator(messages);
  }

  get codeInput() {
    return this.app.page.getByRole('textbox', { name: this.t('code') });
  }

  async submitPhone(): Promise<void> {
    const { page } = this.app;
    await page.getByRole('textbox', { name: this.t('phone') }).fill(formatPhone(this.phone));
    await page.getByRole('button', { name: this.t('sendCode') }).click();
  }

  async enterCorrectCode(): Promise<void> {
    await this.codeInput.fill(await this.getCode());
  }

  async enterWrongCode(): Promise<void> {
    await this.codeInput.fill((await this.getCode()) === '000000' ? '111111' : '000000');
    await expect(this.codeInput).toHaveValue('');
  }

  async signIn(): Promise<void> {
    await this.submitPhone();
    await this.enterCorrectCode();
  }

  private async getCode(): Promise<string> {
    await expect(this.codeInput).toBeVisible();
    return new DevApi(API_URL).getSignInCode(this.phone);
  }
}
