export { expect } from '@playwright/test';

export type { ShopClient } from '../../dev/api/ShopClient';
export type { AppDriver } from './AppDriver';
export type { ScreenState } from './catalogue';
export { test } from './fixtures';
export { createPhoneNumber } from './ShopFactory';
export { SignInDriver } from './SignInDriver';
