export { expect } from '@playwright/test';

export { createPhoneNumber } from '../../dev/api/createPhoneNumber';
export type { ScreenContext, ScreenState } from './listScreenStates';
export { test } from './fixtures';
export { SignInDriver } from './SignInDriver';
